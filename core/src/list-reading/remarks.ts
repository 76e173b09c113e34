/** The everyday words round a list's items. No product is named here. */
import { normalise } from '../search/text';

const wordSet = (words: string): Set<string> => new Set(normalise(words).trim().split(/\s+/));

/** Words of titles, greetings and instructions. */
const REMARK_WORDS = wordSet(`
  faculty university department dept dentistry year semester term list lists requirements requirement supplies
  restock order orders items item qty quantity bring before after thanks thank note notes nb deadline delivery pickup
  tomorrow today week message typing online team group dr doctor doctors prof hello hi dear everyone guys morning
  evening luck regards ok okay yes sorry questions page session section media omitted deleted forwarded edited
  you me everything must will saturday sunday monday tuesday wednesday thursday friday am pm
  كلية جامعة قسم فرقة سنة ترم كشف قائمة ليستة طلبية طلبات مطلوب مطلوبة نواقص احتياجات مستلزمات صنف اصناف كمية
  يرجى برجاء رجاء ممنوع شكرا ملحوظة ملاحظة استلام دفع قبل جماعة دكتور دكتورة دكاترة دفعة سلام عليكم صباح مساء
  تمام حاضر ماشي بكرة النهاردة ساعة توفيق بالتوفيق وبالتوفيق تمنياتنا ربنا سكشن صفحة رسالة
  سبت اثنين ثلاثاء اربعاء خميس جمعة`);

/** Subjects and the like, which head a part of a list when nothing stands beside them. */
const TITLE_WORDS = wordSet(`
  dental operative restorative conservative endo endodontics perio periodontics ortho orthodontics pedo pedodontics
  pediatric prosthodontics prosthetics pros prostho fixed removable surgery oral anatomy morphology radiology
  biomaterials preclinical clinical clinic lab practical infection control instruments tools materials consumables
  equipment others other general required optional first second third fourth fifth good all the for of and our
  اندو اوبراتيف تقويم جراحة تركيبات ثابتة متحركة اطفال لثة تشريح اسنان طب عيادة معمل عملي ادوات خامات مواد اخرى
  اولى ثانية ثالثة رابعة خامسة خير يا`);

const GROUP_WORDS = wordSet('instruments materials tools supplies requirements ادوات خامات مواد مستلزمات');

/** Words that only describe the item before them, as in "probe, stainless steel". */
const DESCRIPTIONS = wordSet(`
  stainless steel metal plastic wooden single double ended sided end regular standard assorted disposable reusable
  autoclavable sterile non small medium large long short straight curved fine coarse thin heavy upper lower left right
  blue green red white black pink clear powder liquid base catalyst free any brand colour color size sizes shade type
  good quality preferably optional if available possible or similar each pcs box boxes pack packs no mm cm ml and a the
  ستانلس ستيل معدن بلاستيك صغير صغيرة وسط كبير كبيرة طويل قصير علوي سفلي فوق تحت يمين شمال ازرق اخضر ابيض وردي
  بودرة سائل اي نوع ماركة مقاس لون لو موجود اختياري عدد علبة علب علبتين رقم`);

const LEAD_IN = new RegExp(
  '^(?:(?:hi|hello|please|pls|plz|kindly|also|and|plus|(?:i|we|you)(?: will| also)? (?:need|want)|need|add|get|buy|bring|send(?: me| us)?|' +
    'و?(?:ال)?مطلوب|و?(?:محتاج|عايز|عاوز)(?:[ةه]|ين)?|و?كمان|لو سمحت|من فضلك|ياريت|هات(?:لي|وا)?|ابعت(?:لي|لنا)|ضيف)[ ,،:]+)+',
  'i',
);
const TAIL =
  /[ ,،](?:please|pls|thanks|thank you|too|as well|asap|(?:for|by) (?:next|this) \w+|for tomorrow|لو سمحت|من فضلك|ضروري|شكرا|كمان)[.!]*$/i;
const REFUSAL =
  /(?:^| )(?:no need|(?:don['’]?t|do not) (?:need|buy|get|bring)|not (?:needed|required)|cancel|مش (?:محتاج|عايز|عاوز|مطلوب|لازم)|غير مطلوب|بلاش|الغي)/i;
const PRICE = /[ (-]+(?:(?:egp|le) ?\d[\d.,]*|\d[\d.,]* ?(?:egp|le|l\.e\.?|جنيه|ج\.م\.?|ج))\)?$/i;
const TOTAL =
  /^(?:(?:grand |sub ?)?total|(?:ال)?(?:اجمالي|مجموع))(?:[^a-zء-ي]|price|cost|items|about|egp|le|حوالي|جنيه|الكلي)*$/;

function wordsIn(text: string): string[] {
  return normalise(text).match(/[a-z]{2,}|[ء-ي]{2,}/g) ?? [];
}

const isIn = (words: Set<string>, word: string): boolean =>
  words.has(word) || words.has(word.replace(/^(?:ال|لل)/, ''));

/** Without "please add" in front, and "for next week" or a price behind. */
export function withoutCourtesies(text: string): string {
  return text.replace(LEAD_IN, '').replace(TAIL, '').replace(PRICE, '');
}

export function soundsLikeRemark(text: string): boolean {
  return wordsIn(text).some((word) => isIn(REMARK_WORDS, word));
}

export function isTitle(text: string): boolean {
  const words = wordsIn(text.replace(/\d(?:st|nd|rd|th)\b/gi, ''));
  return words.length > 0 && words.every((word) => isIn(TITLE_WORDS, word) || isIn(REMARK_WORDS, word));
}

/** "Impression materials" may head a part of the list. */
export function namesGroup(text: string): boolean {
  return wordsIn(text).some((word) => isIn(GROUP_WORDS, word));
}

export function isRefused(text: string): boolean {
  return REFUSAL.test(text);
}

export function isTotal(text: string): boolean {
  return TOTAL.test(normalise(text));
}

export function onlyDescribes(text: string): boolean {
  // "N95" and "Z.O.E" are names, though they hold no word.
  if (/\b[a-wyz]\d\d|\b[a-z]\.[a-z]\b/i.test(text)) return false;
  return wordsIn(text).every((word) => isIn(DESCRIPTIONS, word));
}

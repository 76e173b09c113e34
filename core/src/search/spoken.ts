/** Everyday language round a product's name. The trade's own words are catalog data: `searchTerms`. */
import { writeSpeltSizes } from './letter-names';
import { normalise } from './text';

/** Words of labels and names, and how else they are said. */
const SAID_AS: Record<string, string> = {
  k: 'كي كيه',
  xs: 'xsmall',
  's small': 'small sm سمول صغير',
  'm medium': 'medium med ميديم ميديام وسط متوسط',
  'l large': 'large big لارج كبير',
  xl: 'xlarge',
  upper: 'maxillary علوي فوق فوقاني',
  lower: 'mandibular سفلي تحت تحتاني',
  right: 'يمين ايمن',
  left: 'شمال يسار ايسر',
  long: 'طويل',
  short: 'قصير',
  straight: 'مستقيم عدل',
  curved: 'منحني معوج مقوس',
  'fine soft smooth': 'ناعم',
  soft: 'طري',
  coarse: 'rough خشن',
  thin: 'رفيع خفيف',
  heavy: 'thick تقيل ثقيل سميك',
  fast: 'سريع',
  assorted: 'mixed مشكل متنوع تشكيله',
  adult: 'كبار',
  child: 'kids children pedo اطفال',
  men: 'male رجالي ولادي',
  women: 'female ladies حريمي بناتي نسائي',
  'anterior anteriors': 'امامي اماميه',
  'molar molars': 'ضرس ضروس',
  'premolar premolars': 'ضاحك ضواحك',
  third: 'wisdom عقل',
  canine: 'ناب',
  'metal steel': 'معدن',
  glass: 'زجاج ازاز',
  blue: 'ازرق  زرقاء',
  green: 'اخضر خضراء',
  red: 'احمر حمراء',
  yellow: 'اصفر صفراء',
  black: 'اسود سوداء',
  white: 'ابيض بيضاء',
  pink: 'وردي بمبي',
  grey: 'gray رمادي',
  navy: 'كحلي',
  burgundy: 'نبيتي',
  clear: 'transparent شفاف',
  mint: 'نعناع',
  strawberry: 'فراوله',
};

export const SPOKEN_FORMS = Object.entries(SAID_AS).flatMap(([meanings, forms]) =>
  normalise(forms)
    .split(' ')
    .map((form) => ({ form, meanings: meanings.split(' ') })),
);

/** Writes sizes that take several words to say as their labels do: "اكس لارج" is XL, and "ايه تو" is A2. */
export function writeSpokenSizes(text: string): string {
  return writeSpeltSizes(text)
    .replace(/(^| )(?:xx|2 ?x|double x|[دض]بل اكس|2 ?اكس|اكس اكس)[ -]?(?:large|l|لارج)(?= |$)/g, '$1xxl')
    .replace(/(^| )(?:x|extra|اكس|اكسترا)[ -]?(?:large|لارج|ال)(?= |$)/g, '$1xl')
    .replace(/(^| )(?:x|extra|اكس|اكسترا)[ -]?(?:small|سمول)(?= |$)/g, '$1xs')
    .replace(/(\d)(?: ?و ?نصف?|,5(?!\d))/g, '$1.5')
    .replace(/(\d\d)\/(0\d)(?!\d)/g, '$1 .$2')
    .replace(/(\d) ?(?:زيرو|zero)/g, '$1-0')
    .replace(/(^| )(\d) l(?= |$)/g, '$1$2l');
}

const wordSet = (words: string): Set<string> => new Set(normalise(words).split(/\s+/));

/** Words that say nothing about the product. */
export const FILLER = wordSet(`
  a an the of for from with and or to in on by any some each per please pls need needed want buy get bring my
  no number num size sizes shade shades colour color colours colors brand type only also if available possible
  optional required preferably preferred good quality cheap best new original price approx about at least is eg
  equivalent similar either other next must should have your our this that is are be it made
  chinese pakistani german indian korean egyptian local imported
  half dozen kilo kg litre liter pcs piece pieces pack packs packet packets pkt bottle bottles qty one two
  من في مع او و ال على عن الى بتاع بتاعه بتاعت بتوع عشان علشان عايز عايزه عاوز عاوزه محتاج محتاجه اريد ممكن
  لو سمحت فضلك عندكم هات رقم نمره مقاس حجم لون درجه نوع ماركه شركه عدد سعر بكام كويس رخيص اصلي فقط يفضل امكن
  مطلوب لازم احضار هاتلي ابعتلي صيني باكستاني الماني هندي كوري مصري امريكي مستورد محلي نضيف كامل كامله جديد
  نص نصف ربع كيلو لتر دسته باكو باكت باكيت عبوه عبوات قطعه قطع حته ازازه زجاجه كرتونه واحد واحده اللي
  3ayez 3ayz 3ayza 3awez me7tag el al lel bta3 beta3 rakam nemra`);

/** Words that name a product in some queries and only its packaging or field in others. */
export const WEAK_WORDS = wordSet(`
  box boxes set sets kit pair pairs bag bags tube tubes jar dental dentist medical disposable
  clinic student students college material instrument instruments tool tools
  علبه علب طقم كيس اكياس لفه جوز زوج انبوبه اي اسنان الاسنان للاسنان سنان طبي طبيه ماده اداه ادوات جهاز
  عياده للعياده كليه للكليه ma2as 3elba 3elbet 3lbt asnan snan senan`);

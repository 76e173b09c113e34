/** Words of titles, table headings, greetings and instructions, which no product's name needs. */
const REMARK_WORDS = new Set(
  `faculty university department dentistry year semester term list lists requirements supplies restock order orders
   items item qty quantity please bring before after thanks thank note notes deadline delivery pickup tomorrow week
   message typing online team dr doctor hello saturday sunday monday tuesday wednesday thursday friday
   كلية جامعة قسم فرقة سنة ترم كشف قائمة ليستة طلبية طلبات مطلوب مطلوبة نواقص احتياجات مستلزمات صنف اصناف كمية العدد
   يرجى برجاء رجاء ممنوع شكرا ملحوظة ملاحظة استلام دفع قبل جماعة دكتور دكتورة سلام تمام بكرة
   سبت اثنين ثلاثاء اربعاء خميس جمعة`.split(/\s+/),
);

export function soundsLikeRemark(text: string): boolean {
  const words = text
    .toLowerCase()
    .replace(/[أإآ]/g, 'ا')
    .split(/\P{L}+/u);
  return words.some((word) => REMARK_WORDS.has(word) || REMARK_WORDS.has(word.replace(/^ال/, '')));
}

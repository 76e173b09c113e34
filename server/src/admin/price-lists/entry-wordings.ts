import type { EntrySort } from '@dental/core/api/price-lists';
import type { Bilingual } from '@dental/core/language';

export const GROUP_TITLES: Record<EntrySort, Bilingual> = {
  tenfold_price: { en: 'Are these prices right?', ar: 'هل هذه الأسعار صحيحة؟' },
  repeated_delivery: { en: 'Add these units again?', ar: 'هل نضيف هذه الكميات مرة أخرى؟' },
  similar_item: { en: 'Are these new items?', ar: 'هل هذه أصناف جديدة؟' },
  edited_in_both: {
    en: 'Changed in the app too. Use the file?',
    ar: 'عُدّلت في التطبيق أيضًا. هل نعتمد الملف؟',
  },
  edited_since_export: {
    en: 'Edited since the export. Undo these edits?',
    ar: 'عُدّلت بعد التصدير. هل نلغي هذه التعديلات؟',
  },
  no_price: { en: 'Without a price', ar: 'بدون سعر' },
  two_prices: { en: 'Listed twice with two prices', ar: 'مكررة بسعرين' },
  repeated_row: { en: 'Listed twice', ar: 'أصناف مكررة' },
  section_heading: { en: 'Read as headings', ar: 'عناوين أقسام' },
  units_shared: { en: 'One quantity for several sizes', ar: 'كمية واحدة لأكثر من مقاس' },
  stock_ignored: { en: 'Quantities that are not applied', ar: 'كميات لا تُطبّق' },
  doubtful_kind: { en: 'Kind to confirm', ar: 'النوع يحتاج تأكيدًا' },
  unknown_kind: { en: 'Kind not known', ar: 'النوع غير معروف' },
  switched_off: { en: 'Taken off sale', ar: 'إيقاف البيع' },
  switched_on: { en: 'Put on sale', ar: 'إتاحة للبيع' },
  renamed: { en: 'New names', ar: 'أسماء جديدة' },
  new_price: { en: 'New prices', ar: 'أسعار جديدة' },
  units_received: { en: 'Units received', ar: 'كميات واردة' },
  other_change: { en: 'Other changes', ar: 'تغييرات أخرى' },
  new_item: { en: 'New items', ar: 'أصناف جديدة' },
};

export const NOTE_WORDINGS = {
  tenfold_price: {
    en: 'The price moves tenfold or more, from {from} to {to}. Is that right? No leaves its price and units as they are.',
    ar: 'السعر يتغيّر عشرة أضعاف أو أكثر، من {from} إلى {to}. هل هذا صحيح؟ «لا» تترك سعره وكميته كما هما.',
  },
  split_price: {
    en: 'Is the price {price}, and not {joined} split by its comma? No brings it in without a price or units.',
    ar: 'هل السعر {price} فعلًا، وليس {joined} قسمته الفاصلة؟ «لا» تضيف الصنف بدون سعر ولا كمية.',
  },
  repeated_delivery: {
    en: 'A list added {units} of this in the last two days. Is this another delivery?',
    ar: 'أضافت قائمة سابقة {units} من هذا الصنف خلال آخر يومين. هل هذا وارد جديد؟',
  },
  similar_item: {
    en: 'It looks like {sku} ({other}), which the catalog has. Is it a new item? No leaves the row out.',
    ar: 'يشبه {sku} ({other}) الموجود في الكتالوج. هل هو صنف جديد؟ «لا» تتجاهل الصف.',
  },
  edited_in_both: {
    en: 'This became “{from}” after the export, and the file says “{to}”. Use the file’s?',
    ar: 'صارت القيمة «{from}» بعد التصدير، وفي الملف «{to}». هل نعتمد قيمة الملف؟',
  },
  edited_since_export: {
    en: 'This became “{from}” after the export, and stays so unless you put back “{to}”.',
    ar: 'صارت القيمة «{from}» بعد التصدير، وتبقى كذلك إلا إذا أعدت «{to}».',
  },
  no_price: { en: 'It is switched off until it has a price.', ar: 'يبقى موقوفًا حتى يُكتب له سعر.' },
  two_prices: {
    en: 'It costs {price}, and {otherPrice} in row {other}. It is switched off until it has one price.',
    ar: 'سعره {price}، وفي الصف {other} سعره {otherPrice}. يبقى موقوفًا حتى يُكتب له سعر واحد.',
  },
  price_kept: {
    en: 'It costs {price}, and {otherPrice} in row {other}. Its price is left as it is.',
    ar: 'سعره {price}، وفي الصف {other} سعره {otherPrice}. يبقى سعره الحالي كما هو.',
  },
  repeated_row: {
    en: 'It is in row {other} too, and is taken once.',
    ar: 'موجود أيضًا في الصف {other}، ويُحسب صنفًا واحدًا.',
  },
  section_heading: {
    en: 'It heads the rows under it. If it is an item, give it a price.',
    ar: 'عنوان للصفوف التي تحته. إن كان صنفًا فاكتب له سعرًا.',
  },
  units_shared: {
    en: 'The row’s {units} units are shared evenly among its sizes. Count each size.',
    ar: 'وُزّعت كمية الصف ({units}) بالتساوي على مقاساته. اجرد كل مقاس.',
  },
  stock_ignored: {
    en: 'The list says {stock}, but opening stock is only for new items. To add units, read the column as received.',
    ar: 'في القائمة {stock}، لكن الرصيد الافتتاحي للأصناف الجديدة فقط. لإضافة كمية اجعل العمود «الوارد».',
  },
} satisfies Record<string, Bilingual>;

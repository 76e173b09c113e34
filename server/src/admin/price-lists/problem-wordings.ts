import type { Bilingual } from '@dental/core/language';

export const PROBLEM_WORDINGS = {
  not_a_list: {
    en: 'The file is neither an .xlsx workbook nor a CSV table. In Excel, use Save As and choose “Excel Workbook”, without a password.',
    ar: 'الملف ليس جدول xlsx ولا CSV. في Excel اختر «حفظ باسم» ثم Excel Workbook، بدون كلمة مرور.',
  },
  no_rows: { en: 'The file has no rows of items.', ar: 'لا توجد في الملف صفوف أصناف.' },
  no_such_sheet: {
    en: 'The file has no sheet of items named “{value}”.',
    ar: 'لا توجد في الملف ورقة أصناف باسم «{value}».',
  },
  columns_needed: {
    en: 'Say what each column holds. A list needs a name or a SKU, and a price or something else to change.',
    ar: 'حدّد ما في كل عمود. تحتاج القائمة إلى اسم الصنف أو كوده، ومعه السعر أو شيء آخر يتغيّر.',
  },
  repeated_column: {
    en: 'The header has this column twice. Choose one of them.',
    ar: 'هذا العمود مكرر في صف العناوين. اختر واحدًا منهما.',
  },
  second_header: {
    en: 'Another table begins here, with other columns. Import it as a file of its own.',
    ar: 'يبدأ هنا جدول آخر بأعمدة مختلفة. استورده في ملف مستقل.',
  },
  too_many_columns: {
    en: 'The file has more than {limit} columns. Delete those that are not needed.',
    ar: 'في الملف أكثر من {limit} عمود. احذف الأعمدة التي لا تحتاجها.',
  },
  too_large_unpacked: {
    en: 'The workbook unpacks to more than {limit} MB. Copy the list into a new workbook, or split it.',
    ar: 'حجم الملف بعد فك ضغطه أكبر من {limit} ميجابايت. انسخ القائمة إلى ملف جديد أو قسّمها.',
  },
  row_too_long: {
    en: 'The row is far too long. Look for a quotation mark that is not closed.',
    ar: 'الصف أطول من المسموح بكثير. ابحث عن علامة تنصيص لم تُغلق.',
  },
  swallowed_cells: {
    en: 'A lone quotation mark joins this cell to what follows it (“{value}”). Write the value out in place of the mark.',
    ar: 'علامة تنصيص منفردة ضمّت هذه الخلية إلى ما بعدها («{value}»). اكتب القيمة نفسها بدل العلامة.',
  },
  unclear_comma: {
    en: 'Row {other} has a comma before its decimals, so “{value}” may be decimals or thousands. Write it without a comma, or with two decimals.',
    ar: 'في الصف {other} فاصلة قبل الكسور، فالقيمة «{value}» قد تكون كسورًا أو آلافًا. اكتبها بدون فاصلة أو برقمين عشريين.',
  },
  no_sku: { en: 'The SKU is missing.', ar: 'الكود غير مكتوب.' },
  no_name: { en: 'The name is missing.', ar: 'اسم الصنف غير مكتوب.' },
  unknown_sku: {
    en: '{value} is not in the catalog yet, and a new item needs a name.',
    ar: 'الكود {value} غير موجود في الكتالوج، والصنف الجديد يحتاج اسمًا.',
  },
  mistyped_sku: {
    en: '{value} is not in the catalog. Did you mean {other}?',
    ar: 'الكود {value} غير موجود في الكتالوج. هل تقصد {other}؟',
  },
  one_column: {
    en: 'Each whole row is in one cell. In Excel, split them with Data, Text to Columns, and save again.',
    ar: 'كل صف مكتوب بأكمله في خلية واحدة. في Excel قسّمه من «بيانات» ثم «النص إلى أعمدة» واحفظ من جديد.',
  },
  too_many_rows: {
    en: 'The file has more than {limit} rows. Split it.',
    ar: 'في الملف أكثر من {limit} صف. قسّمه على أكثر من ملف.',
  },
  open_quote: {
    en: 'A quotation mark is not closed, or has text after it.',
    ar: 'علامة تنصيص لم تُغلق، أو بعدها نص زائد.',
  },
  split_price: {
    en: '“{value}” may be one price or two cells. Put a price that holds a comma in quotation marks.',
    ar: 'القيمة «{value}» قد تكون سعرًا واحدًا أو خليتين. السعر الذي فيه فاصلة يُكتب بين علامتي تنصيص.',
  },
  extra_cell: {
    en: '“{value}” is under no column. A cell that holds the separator, as 1,250.00 does, needs quotation marks.',
    ar: 'القيمة «{value}» ليست تحت أي عمود. الخلية التي فيها فاصلة تُكتب بين علامتي تنصيص.',
  },
  lost_letters: {
    en: 'Letters were lost when the file was saved (“{value}”). Type them again and save as “CSV UTF-8”.',
    ar: 'ضاعت حروف عند حفظ الملف («{value}»). اكتبها من جديد واحفظ بصيغة CSV UTF-8.',
  },
  spreadsheet_error: {
    en: 'The cell holds the spreadsheet error {value}.',
    ar: 'في الخلية خطأ من برنامج الجداول: {value}.',
  },
  rewritten: {
    en: 'The spreadsheet turned this into a date or a rounded number (“{value}”). Format the column as Text and type it again.',
    ar: 'حوّل برنامج الجداول هذه القيمة إلى تاريخ أو رقم مقرّب («{value}»). اجعل تنسيق العمود «نص» واكتبها من جديد.',
  },
  not_text: {
    en: 'The text must be at most {limit} characters, with no control characters.',
    ar: 'يجب ألا يزيد النص على {limit} حرف، وأن يخلو من رموز التحكم.',
  },
  not_terms: {
    en: 'There can be at most {limit} short terms, separated by |.',
    ar: 'الحد الأقصى {limit} كلمة بحث قصيرة، تفصل بينها العلامة |.',
  },
  not_price: {
    en: '“{value}” is not a price. Write pounds above zero with at most two decimals, as in 1250.00.',
    ar: '«{value}» ليس سعرًا. اكتب مبلغًا بالجنيه أكبر من صفر وبرقمين عشريين على الأكثر، مثل 1250.00.',
  },
  not_units: {
    en: '“{value}” is not a whole number from 0 to {limit}.',
    ar: '«{value}» ليس عددًا صحيحًا من صفر إلى {limit}.',
  },
  not_flag: { en: '“{value}” is neither yes nor no.', ar: '«{value}» غير مفهومة. اكتب نعم أو لا.' },
  repeated_sku: { en: '{value} is in row {other} too.', ar: 'الكود {value} موجود أيضًا في الصف {other}.' },
  unknown_shelf: {
    en: 'There is no shelf “{value}”. Create it under Categories first.',
    ar: 'لا يوجد رف باسم «{value}». أضفه من الأقسام أولًا.',
  },
  other_product: {
    en: 'This SKU belongs to the product “{value}”, and cannot move to another.',
    ar: 'هذا الكود يتبع المنتج «{value}»، ولا يمكن نقله إلى منتج آخر.',
  },
  rows_disagree: {
    en: 'Row {other} is the same product and says otherwise. Make them agree, or leave one empty.',
    ar: 'الصف {other} لنفس المنتج وفيه قيمة مختلفة. وحّد القيمتين أو اترك إحداهما فارغة.',
  },
  too_many_variants: {
    en: 'A product can have at most {limit} sizes or shades.',
    ar: 'الحد الأقصى للمنتج الواحد {limit} مقاس أو لون.',
  },
  too_much_stock: {
    en: 'This would take the stock above {limit}.',
    ar: 'هذه الكمية تجعل المخزون أكبر من {limit}.',
  },
} satisfies Record<string, Bilingual>;

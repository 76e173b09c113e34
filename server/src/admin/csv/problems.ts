import { formatDigits } from '@dental/core/digits';
import { leftToRight, type Bilingual, type Language } from '@dental/core/language';
import type { Refusal } from '../../http/refusal';
import { adminRefusal } from '../refusals';
import type { RefusalDetails } from '@dental/core/api/refusals';

const MOST_LISTED = 50;
const LONGEST_QUOTE = 60;

const WORDINGS = {
  no_header: {
    en: 'No header row was found. The file must be a CSV with a column named sku and at least one more, such as price_egp. In Excel, use Save As and choose “CSV UTF-8”.',
    ar: 'لم نجد صف العناوين. يجب أن يكون الملف CSV وفيه عمود اسمه sku وعمود آخر على الأقل مثل price_egp. في Excel اختر «حفظ باسم» ثم CSV UTF-8.',
  },
  no_known_column: {
    en: 'None of the columns beside sku is known. The names are: {value}.',
    ar: 'لا يوجد عمود معروف غير sku. أسماء الأعمدة هي: {value}.',
  },
  one_column: {
    en: 'Each whole row is in one cell. In Excel, split them with Data, Text to Columns, and save again.',
    ar: 'كل صف مكتوب بأكمله في خلية واحدة. في Excel قسّمه من «بيانات» ثم «النص إلى أعمدة» واحفظ من جديد.',
  },
  no_rows: { en: 'There are no rows under the header.', ar: 'لا توجد صفوف تحت صف العناوين.' },
  too_many_rows: {
    en: 'The file has more than {limit} rows. Split it.',
    ar: 'في الملف أكثر من {limit} صف. قسّمه على أكثر من ملف.',
  },
  repeated_column: { en: 'The header has this column twice.', ar: 'هذا العمود مكرر في صف العناوين.' },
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
  no_sku: { en: 'The SKU is missing.', ar: 'الكود غير مكتوب.' },
  repeated_sku: { en: '{value} is in row {other} too.', ar: 'الكود {value} موجود أيضًا في الصف {other}.' },
  needed_for_new: {
    en: '{value} is not in the catalog yet, and a new SKU needs this column.',
    ar: 'الكود {value} غير موجود في الكتالوج، والكود الجديد يحتاج هذا العمود.',
  },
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

const PLACES = {
  row: { en: 'Row {row}: ', ar: 'الصف {row}: ' },
  cell: { en: 'Row {row}, column {column}: ', ar: 'الصف {row}، العمود {column}: ' },
};

export interface Problem {
  kind: keyof typeof WORDINGS;
  /** As a spreadsheet numbers it. */
  row?: number;
  column?: string;
  value?: string;
  limit?: number;
  other?: number;
}

/** A cell as a message shows it: short, on one line, and with nothing that a terminal would obey. */
export function quoteCell(cell: string): string {
  const shown = cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell;
  return shown.replace(/\p{Cc}/gu, ' ');
}

function describe(problem: Problem, language: Language): string {
  const place = problem.row ? PLACES[problem.column ? 'cell' : 'row'][language] : '';
  return (place + WORDINGS[problem.kind][language]).replace(/\{(\w+)\}/g, (_, name: keyof Problem) => {
    const detail = problem[name] ?? '';
    if (typeof detail === 'number') return formatDigits(detail, language);
    const text = problem.kind === 'no_known_column' ? detail : quoteCell(detail);
    return language === 'ar' ? leftToRight(text) : text;
  });
}

/** Everything that is wrong with a file, so that one round of mending is enough. */
export class InvalidCsv extends Error {
  private readonly problems: Problem[];

  constructor(problems: Problem[]) {
    super();
    this.problems = problems.toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0));
    this.message = this.refusalIn('en').message;
  }

  describedIn(language: Language): RefusalDetails<'invalid_csv'> {
    const problems = this.problems
      .slice(0, MOST_LISTED)
      .map((problem) => ({ row: problem.row, column: problem.column, message: describe(problem, language) }));
    return { problemCount: this.problems.length, problems };
  }

  refusalIn(language: Language): Refusal {
    const described = this.describedIn(language);
    return adminRefusal('invalid_csv', { ...described, firstProblem: described.problems[0]?.message });
  }
}

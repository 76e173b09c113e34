import { formatDigits } from '@dental/core/digits';
import { leftToRight, type Bilingual, type Language } from '@dental/core/language';

const LONGEST_QUOTE = 60;

const PLACES = {
  sheet: { en: 'Sheet {sheet}. ', ar: 'الورقة {sheet}. ' },
  row: { en: 'Row {row}: ', ar: 'الصف {row}: ' },
  cell: { en: 'Row {row}, column {column}: ', ar: 'الصف {row}، العمود {column}: ' },
};

export interface Place {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Only where several sheets are read. */
  sheet?: string;
}

/** Never ends in half a character. */
export function cutTo(length: number, text: string): string {
  return text.slice(0, length).replace(/[\ud800-\udbff]$/, '');
}

/** A cell as a message shows it: short, on one line, and with nothing that a terminal would obey. */
export function quoteCell(cell: string, longest = LONGEST_QUOTE): string {
  const shown = cell.length > longest ? `${cutTo(longest, cell)}…` : cell;
  return shown.replace(/\p{Cc}/gu, ' ');
}

/** `{name}` in the wording stands for the detail of that name. */
export function fillIn(wording: Bilingual, details: object, language: Language): string {
  return wording[language].replace(/\{(\w+)\}/g, (_, name: string) => {
    const detail = (details as Record<string, string | number | undefined>)[name] ?? '';
    if (typeof detail === 'number') return formatDigits(detail, language);
    return language === 'ar' ? leftToRight(quoteCell(detail)) : quoteCell(detail);
  });
}

export function placeIn(place: Partial<Place> & { column?: string }, language: Language): string {
  const sheet = place.sheet ? fillIn(PLACES.sheet, place, language) : '';
  return place.row ? sheet + fillIn(PLACES[place.column ? 'cell' : 'row'], place, language) : sheet;
}

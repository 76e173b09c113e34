import { element } from '@dental/core/html';
import type { Locale } from '@/i18n/use-locale';
import { colors } from '@/theme';

export interface PaperRow {
  label: string;
  details?: string[];
  value: string;
  /** Needs a second look, as a cash difference does. */
  standsOut?: boolean;
  /** On screen, the row opens this order. */
  orderId?: string;
}

export interface PaperSection {
  title: string;
  rows: PaperRow[];
  /** Gives each row a box to tick by pen. */
  isChecklist?: boolean;
}

/** A page to print. It holds plain text only, and `toHtml` is the one place that makes markup of it. */
export interface Paper {
  title: string;
  facts: string[];
  sections: PaperSection[];
  /** Lines to fill in by pen, at the end. */
  blanks?: string[];
}

// One column on an 80 mm receipt roll, and two on A4.
const STYLE = `
  @page { margin: 6mm }
  article + article { break-before: page }
  main { columns: 85mm; column-gap: 8mm; margin-top: 8pt }
  footer p { margin-top: 22pt; max-width: 95mm; border-bottom: 1px solid; break-inside: avoid }
  body { font: 10pt/1.3 sans-serif; margin: 0; overflow-wrap: anywhere }
  h1 { font-size: 26pt; margin: 0 }
  article > p { font-size: 13pt }
  h2 { font-size: 11pt; margin: 0 0 2pt; break-after: avoid }
  p { margin: 0 }
  table { width: 100%; border-collapse: collapse; margin-bottom: 8pt }
  tr { border-top: 1px solid ${colors.muted}; break-inside: avoid }
  td { padding: 3pt; vertical-align: top }
  td p { font-size: 9pt }
  td:last-child { text-align: end; white-space: nowrap; font-weight: bold }
  .box { width: 12pt }
  .stands-out { font-weight: bold; border-inline-start: 4pt solid }`;

function paragraphs(texts: string[] = []): string {
  return texts.map((text) => element('p', text)).join('');
}

function sectionHtml({ title, rows, isChecklist }: PaperSection): string {
  const box = isChecklist ? '<td class="box">☐</td>' : '';
  const cells = rows.map(
    ({ label, details, value, standsOut }) =>
      `<tr${standsOut ? ' class="stands-out"' : ''}>${box}<td>${element('div', label)}${paragraphs(details)}</td>${element('td', value)}</tr>`,
  );
  return `${element('h2', title)}<table>${cells.join('')}</table>`;
}

function paperHtml({ title, facts, sections, blanks = [] }: Paper): string {
  return `<article>${element('h1', title)}${paragraphs(facts)}
    <main>${sections.map(sectionHtml).join('')}</main><footer>${paragraphs(blanks)}</footer></article>`;
}

/** Each paper starts a new sheet. */
export function toHtml({ language, isRtl }: Pick<Locale, 'language' | 'isRtl'>, papers: Paper[]): string {
  return `<!doctype html><html lang="${language}" dir="${isRtl ? 'rtl' : 'ltr'}">
    <head><meta charset="utf-8">${element('title', papers[0]?.title ?? '')}<style>${STYLE}</style></head>
    <body>${papers.map(paperHtml).join('')}</body></html>`;
}

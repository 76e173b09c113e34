import {
  listColumn,
  type EntryGroup,
  type ImportProblems,
  type ImportReport,
  type ListLayout,
  type PreviewEntry,
} from '@dental/core/api/price-lists';
import { nameIn, type Language } from '@dental/core/language';
import { quoteCell } from '../admin/price-lists/wording';

const LONGEST_LINE = 400;

export function totalsOf(report: Omit<ImportReport, 'groups'>): string[] {
  const lines = [
    `Rows read: ${report.rows}`,
    `Products: ${report.newProducts} new, ${report.changedProducts} changed`,
    `Variants: ${report.newVariants} new, ${report.changedVariants} changed`,
    `Units added to stock: ${report.unitsAdded}`,
  ];
  if (report.stockIgnored > 0)
    lines.push(
      `Known items whose stock cell was ignored: ${report.stockIgnored} (add units with "received")`,
    );
  if (report.ignoredColumns.length > 0) lines.push(`Columns ignored: ${report.ignoredColumns.join(', ')}`);
  if (report.ignoredSheets.length > 0)
    lines.push(
      `Sheets ignored: ${quoteCell(report.ignoredSheets.join(', '), LONGEST_LINE)} (choose one with --sheet)`,
    );
  return lines;
}

function lineOf(entry: PreviewEntry, language: Language): string {
  const { sheet, row, sku, label, priceEgp, units, change, kinds, note } = entry;
  const item = `${sheet ? `${sheet} ` : ''}${row}: ${sku} ${nameIn(language, entry)}${label && ` [${label}]`}`;
  const details = change
    ? [`${change.column} ${quoteCell(change.from)} -> ${quoteCell(change.to)}`]
    : [priceEgp, units ? `+${units}` : '', kinds?.map((kind) => nameIn(language, kind)).join(' / ')];
  return `  ${quoteCell([item, ...details, note].filter(Boolean).join(' | '), LONGEST_LINE)}`;
}

export function groupLines({ title, count, entries }: EntryGroup, language: Language): string[] {
  const more = count > entries.length ? [`  … and ${count - entries.length} more (--all lists them)`] : [];
  return [`${title} (${count})`, ...entries.map((entry) => lineOf(entry, language)), ...more, ''];
}

/** The problems after the first, which a refusal's own message holds. */
export function furtherProblems({ problems, problemCount }: ImportProblems): string[] {
  const more = problemCount > problems.length ? [`… +${problemCount - problems.length}`] : [];
  return [...problems.slice(1).map(({ message }) => message), ...more];
}

export function columnsHelp({ headings, samples, columns }: ListLayout): string[] {
  const lines = headings.map((heading, index) => {
    const cells = samples.map((row) => row[index]).filter(Boolean);
    return `  ${index + 1}. ${heading || '(no heading)'}: ${cells.slice(0, 3).join(' | ')}`;
  });
  const guess = columns.map((column) => column ?? '-').join();
  return [
    ...lines,
    `Name the columns in order, with - for one to ignore. So far: --columns=${guess}`,
    `A column is one of: ${listColumn.options.join(', ')}.`,
  ];
}

import type { Catalog } from '@dental/core/catalog/catalog';
import { showToast } from '@/components/ui/toast';
import { useCatalog } from '@/data/catalog';
import { printPage } from '@/device/print';
import { useLocale } from '@/i18n/use-locale';
import { toHtml, type Paper } from './paper';

/** The catalog gives the order of the shelves. */
export type Papers = (catalog: Catalog | null) => Paper[];

export function usePrint(): (papers: Papers) => Promise<void> {
  const locale = useLocale();
  const catalog = useCatalog();
  return (papers) =>
    printPage(toHtml(locale, papers(catalog))).catch(() => showToast(locale.t('counter.printFailed')));
}

import type { Catalog } from '@dental/core/catalog/catalog';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/toast';
import { useCatalog } from '@/data/catalog';
import { printPage } from '@/device/print';
import { useLocale } from '@/i18n/use-locale';
import { toHtml, type Paper } from './paper';

export function usePrint(): (papers: (catalog: Catalog | null) => Paper[]) => Promise<void> {
  const locale = useLocale();
  const catalog = useCatalog();
  return (papers) =>
    printPage(toHtml(locale, papers(catalog))).catch(() => showToast(locale.t('counter.printFailed')));
}

interface PrintButtonProps {
  label: string;
  papers: (catalog: Catalog | null) => Paper[];
}

export function PrintButton({ label, papers }: PrintButtonProps): ReactElement {
  const print = usePrint();
  return <IconButton icon="print-outline" label={label} onPress={() => print(papers)} className="-me-2" />;
}

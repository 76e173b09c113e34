import type { Catalog } from '@dental/core/catalog/catalog';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/toast';
import { useCatalog } from '@/data/catalog';
import { printPage } from '@/device/print';
import { useLocale } from '@/i18n/use-locale';
import { toHtml, type Paper } from './paper';

interface PrintButtonProps {
  label: string;
  paper: (catalog: Catalog | null) => Paper;
}

export function PrintButton({ label, paper }: PrintButtonProps): ReactElement {
  const locale = useLocale();
  const catalog = useCatalog();
  const print = (): Promise<void> =>
    printPage(toHtml(locale, paper(catalog))).catch(() => showToast(locale.t('counter.printFailed')));
  return <IconButton icon="print-outline" label={label} onPress={print} className="-me-2" />;
}

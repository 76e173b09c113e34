import type { ImportReport } from '@dental/core/api/price-lists';
import type { ReactElement, ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelRow } from '@/components/ui/Panel';
import { useLocale } from '@/i18n/use-locale';

const COUNTS = [
  'rows',
  'newProducts',
  'newVariants',
  'changedProducts',
  'changedVariants',
  'unitsAdded',
] as const;
const IGNORED = ['ignoredColumns', 'ignoredSheets'] as const;

interface ReportPanelProps {
  title: string;
  report: ImportReport;
  children?: ReactNode;
}

export function ReportPanel({ title, report, children }: ReportPanelProps): ReactElement {
  const { t, number, list } = useLocale();
  return (
    <Panel title={title}>
      {COUNTS.filter((count) => report[count] > 0).map((count) => (
        <PanelRow key={count} label={t(`priceList.${count}`)} value={number(report[count])} />
      ))}
      {IGNORED.filter((part) => report[part].length > 0).map((part) => (
        <Notice key={part} kind="warning" message={t(`priceList.${part}`, { names: list(report[part]) })} />
      ))}
      {report.newVariants > 0 && report.unitsAdded === 0 && (
        <Notice kind="warning" message={t('priceList.noUnits')} />
      )}
      {children}
    </Panel>
  );
}

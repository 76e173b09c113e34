import type { ImportReport } from '@dental/core/api/admin';
import { leftToRight } from '@dental/core/language';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Divider, Panel, PanelRow } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { isRefusal } from '@/data/api-error';
import { useLocale } from '@/i18n/use-locale';

const COUNTS = [
  'rows',
  'newProducts',
  'newVariants',
  'changedProducts',
  'changedVariants',
  'unitsAdded',
] as const;

function Unlisted({ count }: { count: number }): ReactElement | null {
  const { t } = useLocale();
  return count > 0 ? (
    <Text size="detail" tone="muted">
      {t('admin.andMore', { more: count })}
    </Text>
  ) : null;
}

export function ImportChanges({
  report,
  isApplied,
}: {
  report: ImportReport;
  isApplied: boolean;
}): ReactElement {
  const { t, number, list } = useLocale();
  const { changes, changeCount, stockIgnored, ignoredColumns } = report;
  return (
    <Panel
      title={t(
        changeCount === 0 ? 'admin.nothingToChange' : isApplied ? 'admin.imported' : 'admin.wouldChange',
      )}
    >
      {COUNTS.filter((count) => report[count] > 0).map((count) => (
        <PanelRow key={count} label={t(`admin.${count}`)} value={number(report[count])} />
      ))}
      {stockIgnored > 0 && (
        <Notice kind="warning" message={t('admin.stockIgnored', { rows: stockIgnored })} />
      )}
      {ignoredColumns.length > 0 && (
        <Notice kind="warning" message={t('admin.ignoredColumns', { columns: list(ignoredColumns) })} />
      )}
      {changeCount > 0 && <Divider />}
      {changes.map(({ sku, column, from, to }) => (
        <View key={`${sku} ${column}`}>
          <Text size="detail" bold>
            {leftToRight(column === 'sku' ? sku : `${sku}, ${column}`)}
          </Text>
          <Text size="detail" tone="muted" numberOfLines={4}>
            {column === 'sku' ? t('admin.newSku') : t('admin.fromTo', { from, to })}
          </Text>
        </View>
      ))}
      <Unlisted count={changeCount - changes.length} />
    </Panel>
  );
}

export function ImportFailure({ error, wasApplying }: { error: Error; wasApplying: boolean }): ReactElement {
  const { t } = useLocale();
  // With no answer, the file may have gone in, and importing it again would receive its units twice.
  if (!isRefusal(error))
    return <Notice kind="error" message={wasApplying ? t('admin.outcomeUnknown') : error.message} />;
  const { problems, problemCount } =
    error.body.error === 'invalid_csv' ? error.body : { problems: [error], problemCount: 1 };
  return (
    <Panel title={t('admin.notImported')}>
      {problems.map(({ message }) => (
        <Notice key={message} kind="error" message={message} />
      ))}
      <Unlisted count={problemCount - problems.length} />
    </Panel>
  );
}

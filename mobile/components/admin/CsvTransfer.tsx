import { MAX_CSV_MEGABYTES, MAX_CSV_ROWS } from '@dental/core/api/admin';
import { leftToRight } from '@dental/core/language';
import type { ReactElement } from 'react';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useExportProducts, useImportProducts } from '@/data/admin';
import { pickCsv } from '@/device/csv-file';
import { useLocale } from '@/i18n/use-locale';
import { ImportChanges, ImportFailure } from './ImportOutcome';

function Instructions(): ReactElement {
  const { t } = useLocale();
  const exporting = useExportProducts();
  return (
    <>
      <Panel title={t('admin.export')}>
        <Text tone="muted">{t('admin.exportHint')}</Text>
        <Button
          look="outline"
          icon="download-outline"
          label={t('admin.exportFile')}
          busy={exporting.isPending}
          onPress={exporting.mutate}
        />
        {exporting.error && <Notice kind="error" message={exporting.error.message} />}
      </Panel>
      <Panel title={t('admin.import')}>
        <Text tone="muted">{t('admin.importHint')}</Text>
        <Text tone="muted">{t('admin.importStockHint')}</Text>
        <Text size="detail" tone="muted">
          {t('admin.importLimits', { megabytes: MAX_CSV_MEGABYTES, rows: MAX_CSV_ROWS })}
        </Text>
      </Panel>
    </>
  );
}

/** A chosen file is checked first, and applied only once the manager has seen what it changes. */
export function CsvTransfer(): ReactElement {
  const { t } = useLocale();
  const { data: report, error, variables: sent, isPending, mutate, reset } = useImportProducts();
  const isApplying = sent?.dryRun === false;
  const canApply = isApplying ? isPending : Boolean(report?.changeCount);

  async function choose(): Promise<void> {
    const file = await pickCsv();
    if (file) mutate({ file, dryRun: true });
  }

  const bar = (
    <BottomBar>
      {sent && canApply ? (
        <Button
          label={t('admin.apply')}
          busy={isPending}
          onPress={() => mutate({ ...sent, dryRun: false })}
        />
      ) : (
        <Button icon="document-outline" label={t('admin.chooseFile')} busy={isPending} onPress={choose} />
      )}
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand title={t('admin.csv')} back={sent && !isPending ? reset : true} />} bar={bar}>
      <ScrollBody>
        {sent ? <Text bold>{leftToRight(sent.file.name)}</Text> : <Instructions />}
        {report && <ImportChanges report={report} isApplied={isApplying} />}
        {error && <ImportFailure error={error} wasApplying={isApplying} />}
      </ScrollBody>
    </Screen>
  );
}

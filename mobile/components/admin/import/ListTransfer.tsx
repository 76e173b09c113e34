import { LIST_LIMITS, type ImportReport } from '@dental/core/api/price-lists';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { goBack, TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { isRefusal } from '@/data/api-error';
import { useCatalog } from '@/data/catalog';
import { useExportList, useUploadList } from '@/data/price-lists';
import { pickListFile } from '@/device/list-file';
import { useLocale } from '@/i18n/use-locale';
import { DoubtsNotice } from '../kinds/DoubtsNotice';
import { KitOffers } from '../kits/KitOffers';
import { PreviewSteps } from './PreviewSteps';
import { Problems } from './Problems';
import { ReportPanel } from './ReportPanel';

function ExportPanel(): ReactElement {
  const { t } = useLocale();
  const { mutate, isPending, variables, error } = useExportList();
  return (
    <Panel title={t('priceList.export')}>
      <Text tone="muted">{t('priceList.exportHint')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {(['xlsx', 'csv'] as const).map((format) => (
          <Button
            key={format}
            compact
            look="outline"
            icon="download-outline"
            label={t(`priceList.${format}`)}
            busy={isPending && variables === format}
            onPress={() => mutate(format)}
            className="grow"
          />
        ))}
      </View>
      {error && <Notice kind="error" message={error.message} />}
    </Panel>
  );
}

function Imported({ report }: { report: ImportReport }): ReactElement {
  const { t } = useLocale();
  const bar = (
    <BottomBar>
      <Button look="outline" label={t('priceList.done')} onPress={goBack} />
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand title={t('priceList.title')} back />} bar={bar}>
      <ScrollBody>
        <ReportPanel title={t('priceList.imported')} report={report} />
        <DoubtsNotice />
        <KitOffers />
      </ScrollBody>
    </Screen>
  );
}

/** A chosen file is previewed first, and applied only once the manager has seen what it changes. */
export function ListTransfer(): ReactElement {
  const { t } = useLocale();
  const hasProducts = Boolean(useCatalog()?.products.length);
  const { data: preview, variables: file, error, isPending, mutate, reset } = useUploadList();
  const [report, setReport] = useState<ImportReport>();

  async function choose(): Promise<void> {
    const chosen = await pickListFile();
    if (chosen) mutate(chosen);
  }

  if (report) return <Imported report={report} />;
  if (preview)
    return <PreviewSteps fileName={file.name} first={preview} onSaved={setReport} onDrop={reset} />;
  const isUnreadable = isRefusal(error, 'invalid_csv');
  const bar = (
    <BottomBar problem={!isUnreadable && error?.message}>
      <Button icon="document-outline" label={t('priceList.chooseFile')} busy={isPending} onPress={choose} />
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand title={t('priceList.title')} back />} bar={bar}>
      <ScrollBody>
        {isUnreadable && <Problems {...error.body} />}
        <Panel title={t('priceList.import')}>
          <Text tone="muted">{t('priceList.importHint')}</Text>
          {hasProducts && <Text tone="muted">{t('priceList.laterListHint')}</Text>}
          <Text size="detail" tone="muted">
            {t('priceList.limits', { megabytes: LIST_LIMITS.megabytes, rows: LIST_LIMITS.rows })}
          </Text>
        </Panel>
        {hasProducts && <ExportPanel />}
      </ScrollBody>
    </Screen>
  );
}

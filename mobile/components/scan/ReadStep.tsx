import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WithCatalog } from '@/components/products/WithCatalog';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { useOnline } from '@/data/connection';
import { useListReading } from '@/data/scan';
import { WHOLE_PHOTO, type Photo } from '@/device/photo';
import { useLocale } from '@/i18n/use-locale';
import { CropFrame } from './CropFrame';
import { ReviewStep } from './ReviewStep';

/** Holds the photo and its crop through every attempt to read it. */
export function ReadStep({ photo, onDiscard }: { photo: Photo; onDiscard: () => void }): ReactElement {
  const { t } = useLocale();
  const isOnline = useOnline();
  const [crop, setCrop] = useState(WHOLE_PHOTO);
  const { data: scan, error, isPending, mutate: read, reset } = useListReading(photo);

  if (scan)
    return (
      <WithCatalog>
        {(catalog) => <ReviewStep catalog={catalog} scan={scan} onBack={reset} onRestart={onDiscard} />}
      </WithCatalog>
    );
  return (
    <Screen
      band={<TitleBand back={onDiscard} title={t('scan.title')} />}
      bar={
        <BottomBar problem={!isOnline && t('common.needsConnection')}>
          <Button
            label={t(error ? 'common.retry' : 'scan.read')}
            busy={isPending}
            disabled={!isOnline}
            onPress={() => read(crop)}
          />
          <Button compact look="link" label={t('scan.otherPhoto')} onPress={onDiscard} />
        </BottomBar>
      }
    >
      <View className="px-gutter pt-gap">
        <Notice
          kind={error ? 'error' : 'info'}
          message={error?.message ?? t(isPending ? 'scan.reading' : 'scan.cropHelp')}
        />
      </View>
      <CropFrame photo={photo} crop={crop} onChange={isPending ? undefined : setCrop} />
    </Screen>
  );
}

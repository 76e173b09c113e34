import type { Scan } from '@dental/core/api/scans';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { useOnline } from '@/data/connection';
import { usePhotoReading } from '@/data/scan';
import type { Crop, Photo } from '@/device/photo';
import { useLocale } from '@/i18n/use-locale';
import { CropFrame } from './CropFrame';

interface ReadStepProps {
  title: string;
  photo: Photo;
  crop: Crop;
  onCrop: (crop: Crop) => void;
  onRead: (scan: Scan) => void;
  onDiscard: () => void;
}

/** Shows the photo and its crop through every attempt to read it. */
export function ReadStep({ title, photo, crop, onCrop, onRead, onDiscard }: ReadStepProps): ReactElement {
  const { t } = useLocale();
  const isOnline = useOnline();
  const { error, isPending, mutate: read } = usePhotoReading(photo);
  return (
    <Screen
      band={<TitleBand back={onDiscard} title={title} />}
      bar={
        <BottomBar problem={!isOnline && t('common.needsConnection')}>
          <Button
            label={t(error ? 'common.retry' : 'scan.read')}
            busy={isPending}
            disabled={!isOnline}
            onPress={() => read(crop, { onSuccess: onRead })}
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
      <CropFrame photo={photo} crop={crop} onChange={isPending ? undefined : onCrop} />
    </Screen>
  );
}

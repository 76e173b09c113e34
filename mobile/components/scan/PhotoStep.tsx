import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/states';
import { useOnline } from '@/data/connection';
import { choosePhoto, type Photo, type PhotoSource } from '@/device/photo';
import { isAccessDenied, openAccessSettings } from '@/device/photo-access';
import { useLocale } from '@/i18n/use-locale';

export function PhotoStep({ onChosen }: { onChosen: (photo: Photo) => void }): ReactElement {
  const { t } = useLocale();
  const isOnline = useOnline();
  const [denied, setDenied] = useState({ camera: false, gallery: false });
  const [isUnreadable, setUnreadable] = useState(false);

  // Checked again on coming back from Settings.
  useEffect(() => {
    const check = async (): Promise<void> =>
      setDenied({ camera: await isAccessDenied('camera'), gallery: await isAccessDenied('gallery') });
    void check();
    const watch = AppState.addEventListener('change', (state) => state === 'active' && void check());
    return () => watch.remove();
  }, []);

  async function choose(source: PhotoSource): Promise<void> {
    const photo = await choosePhoto(source).catch(() => null);
    setUnreadable(photo === null);
    setDenied((before) => ({ ...before, [source]: photo === 'denied' }));
    if (photo && typeof photo === 'object') onChosen(photo);
  }

  return (
    <Screen
      band={<TitleBand back title={t('scan.title')} />}
      bar={
        <BottomBar problem={isOnline ? isUnreadable && t('scan.notAPicture') : t('common.needsConnection')}>
          <Button
            icon="camera"
            look={denied.camera ? 'outline' : 'primary'}
            label={t('scan.takePhoto')}
            disabled={!isOnline}
            onPress={() => void choose('camera')}
          />
          <Button
            icon="images"
            look={denied.camera ? 'primary' : 'outline'}
            label={t('scan.pickPhoto')}
            disabled={!isOnline}
            onPress={() => void choose('gallery')}
          />
        </BottomBar>
      }
    >
      <ScrollBody>
        {denied.camera && <Notice kind="warning" message={t('scan.cameraDenied')} />}
        {denied.gallery && (
          <Notice kind="warning" message={t('scan.galleryDenied')}>
            <Button compact look="outline" label={t('scan.openSettings')} onPress={openAccessSettings} />
          </Notice>
        )}
        <EmptyState icon="document-text" title={t('scan.invite')} message={t('scan.tips')} />
      </ScrollBody>
    </Screen>
  );
}

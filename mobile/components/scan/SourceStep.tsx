import { useEffect, useState, type ReactElement } from 'react';
import { AppState, View } from 'react-native';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Divider } from '@/components/ui/Panel';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/data/connection';
import { usePhotoPicker, useRecoveredPhoto } from '@/data/photo-picker';
import { readClipboard } from '@/device/clipboard';
import type { Photo, PhotoSource } from '@/device/photo';
import { isCameraDenied, openAccessSettings } from '@/device/photo-access';
import { useLocale } from '@/i18n/use-locale';

const TEXT_HEIGHT = 160;
const PHOTO_BUTTONS = [
  { source: 'camera', icon: 'camera', label: 'scan.takePhoto' },
  { source: 'gallery', icon: 'images', label: 'scan.pickPhoto' },
] as const;

interface SourceStepProps {
  title: string;
  text: string;
  /** Why the text could not be read. */
  error?: string;
  isReading: boolean;
  onType: (text: string) => void;
  onText: (text: string) => void;
  onPhoto: (photo: Photo) => void;
}

/** Takes a list as pasted or typed text, or as a photo. */
export function SourceStep({
  title,
  text,
  error,
  isReading,
  onType,
  onText,
  onPhoto,
}: SourceStepProps): ReactElement {
  const { t } = useLocale();
  const isOnline = useOnline();
  const [denied, setDenied] = useState({ camera: false, gallery: false });
  const [isUnreadable, setUnreadable] = useState(false);
  const [isClipboardEmpty, setClipboardEmpty] = useState(false);
  const choosePhoto = usePhotoPicker();
  useRecoveredPhoto(onPhoto);

  // Checked again on coming back from Settings.
  useEffect(() => {
    const check = async (): Promise<void> => setDenied({ camera: await isCameraDenied(), gallery: false });
    void check();
    const watch = AppState.addEventListener('change', (state) => state === 'active' && void check());
    return () => watch.remove();
  }, []);

  async function choose(source: PhotoSource): Promise<void> {
    const photo = await choosePhoto(source).catch(() => null);
    setUnreadable(photo === null);
    setDenied((before) => ({ ...before, [source]: photo === 'denied' }));
    if (photo && typeof photo === 'object') onPhoto(photo);
  }

  async function paste(): Promise<void> {
    const copied = await readClipboard();
    setClipboardEmpty(copied.trim() === '');
    if (copied.trim()) onText(copied);
  }

  const hasText = text.trim() !== '';
  return (
    <Screen
      band={<TitleBand back title={title} />}
      bar={
        <BottomBar problem={error ?? (isClipboardEmpty && !hasText && t('scan.nothingCopied'))}>
          {hasText ? (
            <Button label={t('scan.read')} busy={isReading} onPress={() => onText(text)} />
          ) : (
            <Button icon="clipboard" label={t('scan.paste')} onPress={() => void paste()} />
          )}
        </BottomBar>
      }
    >
      <ScrollBody>
        <Field
          multiline
          label={t('scan.text')}
          hint={t('scan.textHint')}
          placeholder={t('scan.textExample')}
          autoCorrect={false}
          textAlignVertical="top"
          style={{ height: TEXT_HEIGHT }}
          value={text}
          onChangeText={onType}
        />
        <Divider />
        <View className="gap-1">
          <Text bold>{t('scan.invite')}</Text>
          <Text size="detail" tone="muted">
            {t('scan.tips')}
          </Text>
        </View>
        {!isOnline && <Notice message={t('scan.photosNeedConnection')} />}
        {isUnreadable && <Notice kind="error" message={t('scan.notAPicture')} />}
        {denied.camera && <Notice kind="warning" message={t('scan.cameraDenied')} />}
        {denied.gallery && (
          <Notice kind="warning" message={t('scan.galleryDenied')}>
            <Button compact look="outline" label={t('scan.openSettings')} onPress={openAccessSettings} />
          </Notice>
        )}
        <View className="flex-row flex-wrap gap-2">
          {PHOTO_BUTTONS.map(({ source, icon, label }) => (
            <Button
              key={source}
              compact
              look="outline"
              icon={icon}
              label={t(label)}
              disabled={!isOnline}
              onPress={() => void choose(source)}
              className="grow"
            />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

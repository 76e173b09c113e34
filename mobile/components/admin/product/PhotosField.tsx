import { MAX_PHOTOS } from '@dental/core/api/admin';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import type { useAddPhoto } from '@/data/admin';
import { useRecoveredPhoto } from '@/data/photo-picker';
import { SERVER_URL } from '@/data/server-address';
import { useLocale } from '@/i18n/use-locale';
import type { ProductDraft } from './product-draft';
import type { Form } from '../form/use-form';

const THUMBNAIL = { width: 96, height: 96 };
const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'images-outline' },
] as const;

interface PhotosFieldProps {
  form: Form<ProductDraft>;
  /** The form's own, since its Save waits for an upload. */
  add: ReturnType<typeof useAddPhoto>;
}

export function PhotosField({ form: { draft, change }, add }: PhotosFieldProps): ReactElement {
  const { t } = useLocale();
  const append = (url: string | null): void =>
    change(({ imageUrls }) => ({ imageUrls: url ? [...imageUrls, url] : imageUrls }));
  const without = (url: string): string[] => draft.imageUrls.filter((other) => other !== url);
  useRecoveredPhoto((photo) => add.mutate(photo, { onSuccess: append }));

  return (
    <Labelled
      label={t('admin.photos')}
      hint={t('admin.photosHint', { most: MAX_PHOTOS })}
      error={add.error?.message}
    >
      <View className="flex-row flex-wrap gap-2">
        {draft.imageUrls.map((url, index) => {
          const name = t('admin.photoNumber', { number: index + 1 });
          return (
            <View key={url} className="overflow-hidden rounded-box border border-line">
              <Image source={SERVER_URL + url} accessibilityLabel={name} style={THUMBNAIL} />
              <View className="flex-row justify-between">
                <IconButton
                  icon={index === 0 ? 'star' : 'star-outline'}
                  label={t('admin.showFirst', { name })}
                  onPress={() => change({ imageUrls: [url, ...without(url)] })}
                />
                <IconButton
                  icon="trash-outline"
                  color="danger"
                  label={t('common.remove', { name })}
                  onPress={() => change({ imageUrls: without(url) })}
                />
              </View>
            </View>
          );
        })}
      </View>
      <View className="flex-row gap-2">
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            compact
            look="outline"
            icon={icon}
            label={t(`admin.${source}`)}
            busy={add.isPending && add.variables === source}
            disabled={draft.imageUrls.length >= MAX_PHOTOS || (add.isPending && add.variables !== source)}
            onPress={() => add.mutate(source, { onSuccess: append })}
            className="flex-1"
          />
        ))}
      </View>
    </Labelled>
  );
}

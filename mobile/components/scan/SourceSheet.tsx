import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { asWritten, type ListSource } from './review';

export function SourceSheet({ source, onClose }: { source: ListSource; onClose: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <Sheet title={t('scan.source')} onClose={onClose}>
      {'text' in source ? (
        <Text selectable size="detail">
          {source.text.split(/\r?\n/).map(asWritten).join('\n')}
        </Text>
      ) : (
        <Image
          source={source.photo.uri}
          accessibilityLabel={t('scan.photo')}
          contentFit="contain"
          style={{ width: '100%', aspectRatio: source.photo.width / source.photo.height }}
        />
      )}
    </Sheet>
  );
}

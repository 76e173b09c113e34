import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

export function ScanEntry(): ReactElement {
  const { t } = useLocale();
  return (
    <Tappable
      role="button"
      onPress={() => router.push('/scan')}
      className="flex-row items-center gap-gap rounded-card border border-line p-gap active:opacity-70"
    >
      <View className="h-touch w-touch items-center justify-center rounded-full bg-accent">
        <Icon name="camera" size={22} color="page" />
      </View>
      <View className="flex-1">
        <Text bold>{t('home.scan')}</Text>
        <Text size="caption" tone="muted">
          {t('home.scanHint')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} />
    </Tappable>
  );
}

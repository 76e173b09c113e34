import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/data/connection';
import { useLocale } from '@/i18n/use-locale';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useLocale();
  if (useOnline()) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-ink px-gutter py-1">
      <Icon name="cloud-offline" size={16} color="page" />
      <Text size="detail" tone="page" className="shrink">
        {t('common.offline')}
      </Text>
    </View>
  );
}

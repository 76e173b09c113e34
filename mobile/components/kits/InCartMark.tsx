import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

export function InCartMark({ tone }: { tone: 'page' | 'deep' }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="checkmark-circle" size={16} color={tone} />
      <Text size="caption" bold tone={tone}>
        {useLocale().t('kits.inCart')}
      </Text>
    </View>
  );
}

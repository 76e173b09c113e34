import { isKitInCart } from '@dental/core/orders/kits';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCartLines } from '@/data/cart';
import { useLocale } from '@/i18n/use-locale';
import type { KitProps } from './use-kit';

interface InCartMarkProps extends KitProps {
  tone: 'page' | 'deep';
}

/** Watches the cart itself, so that a change there redraws no kit's card. */
export function InCartMark({ catalog, kit, tone }: InCartMarkProps): ReactElement | null {
  const { t } = useLocale();
  if (!isKitInCart(catalog, kit, useCartLines())) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="checkmark-circle" size={16} color={tone} />
      <Text size="caption" bold tone={tone}>
        {t('kits.inCart')}
      </Text>
    </View>
  );
}

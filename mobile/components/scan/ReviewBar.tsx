import type { Catalog } from '@dental/core/catalog/catalog';
import type { Line } from '@dental/core/orders/lines';
import { summariseKit } from '@dental/core/orders/kits';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { BottomBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

interface ReviewBarProps extends Pick<ButtonProps, 'label' | 'icon' | 'onPress'> {
  catalog: Catalog;
  ticked: Line[];
}

/** The total stands beside the button, which leaves room for one more line above. */
export function ReviewBar({ catalog, ticked, ...button }: ReviewBarProps): ReactElement {
  const { t, price } = useLocale();
  const isEmpty = ticked.length === 0;
  return (
    <BottomBar problem={isEmpty && t('scan.tickSome')}>
      <View className="flex-row flex-wrap items-center gap-x-gutter">
        <View>
          <Text size="caption" tone="muted">
            {t('common.items', { count: ticked.length })}
          </Text>
          <Text bold tone="accent">
            {price(summariseKit(catalog, ticked).total)}
          </Text>
        </View>
        <Button {...button} disabled={isEmpty} className="grow" />
      </View>
    </BottomBar>
  );
}

import type { Order } from '@dental/core/api/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { goToTab } from '@/components/cart/go-to-tab';
import { Button } from '@/components/ui/Button';
import { BottomBar } from '@/components/ui/Screen';
import { useCartLines } from '@/data/cart';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';
import { ReorderOrderButton } from './OrderActions';

export function ReorderBar({ order }: { order: Order }): ReactElement | null {
  const { t } = useLocale();
  const catalog = useCatalog();
  const hasCart = useCartLines().length > 0;
  if (!catalog) return null;
  return (
    <BottomBar>
      <View className="flex-row flex-wrap gap-2">
        <ReorderOrderButton catalog={catalog} order={order} className="shrink grow" />
        {hasCart && (
          <Button look="outline" label={t('cart.view')} onPress={() => goToTab('/cart')} className="grow" />
        )}
      </View>
    </BottomBar>
  );
}

import { canChangeLines } from '@dental/core/orders/status';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { goToTab } from '@/components/cart/go-to-tab';
import { backToPickup } from '@/components/checkout/steps-back';
import { EditOrder } from '@/components/orders/EditOrder';
import { WithCatalog } from '@/components/products/WithCatalog';
import { TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { showToast } from '@/components/ui/toast';
import { useCatalog } from '@/data/catalog';
import { useOrder } from '@/data/orders';
import { usePricedCart } from '@/data/priced-cart';
import { feelSuccess } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';

export default function EditOrderScreen(): ReactElement {
  const { t } = useLocale();
  const { id, add } = useLocalSearchParams<{ id: string; add?: 'cart' }>();
  const query = useOrder(id);
  const catalog = useCatalog();
  const cart = usePricedCart();
  const back = add ? backToPickup : (): void => router.dismissTo(`/order/${id}`);

  const finish = useCallback(() => {
    feelSuccess();
    showToast(t('editOrder.saved'));
    if (!add) return router.dismissTo(`/order/${id}`);
    goToTab('/orders');
    router.push(`/order/${id}`);
  }, [add, id, t]);

  if (catalog && query.data && canChangeLines(query.data.status, 'customer')) {
    const oldPrices = new Map(cart.repriced.map((line) => [line.variantId, line.oldPrice]));
    const asSeen = cart.lines.map((line) => ({
      ...line,
      price: oldPrices.get(line.variantId) ?? line.price,
    }));
    return (
      <EditOrder
        catalog={catalog}
        order={query.data}
        cart={add ? asSeen : []}
        onBack={back}
        onSaved={finish}
      />
    );
  }
  const tooLate = (
    <EmptyState
      icon="bag-handle"
      title={t('editOrder.tooLate')}
      message={t('editOrder.tooLateHelp')}
      action={{ label: t('common.back'), onPress: back }}
    />
  );
  return (
    <Screen band={<TitleBand back={back} title={t('editOrder.title')} />}>
      <Loaded query={query}>{() => <WithCatalog>{() => tooLate}</WithCatalog>}</Loaded>
    </Screen>
  );
}

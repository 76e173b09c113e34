import type { Order } from '@dental/core/api/orders';
import type { Catalog } from '@dental/core/catalog/catalog';
import { linesAskedFor } from '@dental/core/orders/amendments';
import { canMove } from '@dental/core/orders/status';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAddToCart } from '@/components/cart/use-add-to-cart';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/data/connection';
import { useCancelOrder } from '@/data/orders';
import { useLocale } from '@/i18n/use-locale';

/** Changing, moving and cancelling, until the branch starts on the order. A failure stays in view after that. */
export function OrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useLocale();
  const online = useOnline();
  const cancel = useCancelOrder();

  async function confirmCancel(): Promise<void> {
    const isConfirmed = await ask({
      title: t('orders.cancelQuestion'),
      message: t('orders.cancelHelp'),
      confirmLabel: t('orders.confirmCancel'),
      dismissLabel: t('orders.keep'),
      destructive: true,
    });
    if (isConfirmed) cancel.mutate({ params: { id: order.id }, body: {} });
  }

  return (
    <>
      {cancel.error && order.status !== 'cancelled' && <Notice kind="error" message={cancel.error.message} />}
      {canMove(order.status, 'cancelled', 'customer') && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            compact
            look="outline"
            icon="create-outline"
            label={t('editOrder.title')}
            disabled={!online}
            onPress={() => router.navigate(`/edit-order/${order.id}`)}
            className="grow"
          />
          <Button
            compact
            look="outline"
            icon="calendar-outline"
            label={t('checkout.changeTime')}
            disabled={!online}
            onPress={() => router.navigate(`/reschedule/${order.id}`)}
            className="grow"
          />
          <Button
            compact
            look="dangerLink"
            label={t('orders.cancel')}
            disabled={!online}
            busy={cancel.isPending}
            onPress={confirmCancel}
            className="grow"
          />
        </View>
      )}
    </>
  );
}

type ReorderProps = Pick<ButtonProps, 'look' | 'compact' | 'className'> & { catalog: Catalog; order: Order };

/** Adds the quantities first asked for, shorts included, at today's prices. */
export function ReorderOrderButton({ catalog, order, ...button }: ReorderProps): ReactElement {
  const { t } = useLocale();
  const addToCart = useAddToCart(catalog);
  return (
    <Button
      {...button}
      icon="repeat"
      label={t('orders.reorder')}
      onPress={() => addToCart(linesAskedFor(order), 'reorder')}
    />
  );
}

import type { Order } from '@dental/core/api/orders';
import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { roomFor } from '@dental/core/counter/replacements';
import { changeRequest, totalAfter } from '@dental/core/orders/changes';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PanelRow } from '@/components/ui/Panel';
import { showToast } from '@/components/ui/toast';
import { useCatalog } from '@/data/catalog';
import { useOrderAction } from '@/data/counter';
import { syncShop, useStockLevels } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { ItemSheet } from '../ItemSheet';
import { UnitsRow } from '../UnitsRow';

interface AddFormProps {
  catalog: Catalog;
  order: Order;
  offer: Offer;
  onDone: () => void;
}

function AddForm({ catalog, order, offer: picked, onDone }: AddFormProps): ReactElement {
  const { t, price } = useLocale();
  const change = useOrderAction('PUT /orders/:id/lines');
  const [qty, setQty] = useState(1);
  const stock = useStockLevels();
  const variantId = picked.variant.id;
  const offer = catalog.offerByVariantId.get(variantId) ?? picked;
  const room = roomFor(order, offer, stock);
  const added = [{ variantId, qty }];

  function add(): void {
    change.mutate(
      { params: { id: order.id }, body: changeRequest(order, catalog, added) },
      {
        onError: syncShop,
        onSuccess: ({ totalEgp }) => {
          onDone();
          showToast(t('goods.changeSaved', { total: price(totalEgp) }));
        },
      },
    );
  }

  if (room === 0 && !change.isPending)
    return <Notice kind="warning" message={t(stock[variantId] ? 'goods.cantGrow' : 'goods.noneOnSale')} />;
  return (
    <>
      <UnitsRow name={t('goods.units')} max={room} value={qty} onChange={setQty} />
      <PanelRow label={t('goods.adds')} value={price(offer.price * qty)} />
      <PanelRow isTotal label={t('goods.newTotal')} value={price(totalAfter(order, catalog, added))} />
      {change.error && <Notice kind="error" message={change.error.message} />}
      <Button label={t('goods.addToOrder')} busy={change.isPending} onPress={add} />
    </>
  );
}

/** For what the customer asks for at the window. */
export function AddItem({ order }: { order: Order }): ReactElement {
  const { t } = useLocale();
  const catalog = useCatalog();
  const [isAdding, setAdding] = useState(false);
  const close = (): void => setAdding(false);
  return (
    <>
      <Button compact look="link" icon="add" label={t('goods.addItem')} onPress={() => setAdding(true)} />
      {isAdding && (
        <ItemSheet title={t('goods.addItem')} onClose={close}>
          {(offer) => catalog && <AddForm catalog={catalog} order={order} offer={offer} onDone={close} />}
        </ItemSheet>
      )}
    </>
  );
}

import type { Order } from '@dental/core/api/orders';
import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { leftToRight } from '@dental/core/language';
import { totalAfter } from '@dental/core/orders/changes';
import { addToDraft, draftLines, type DraftLine } from '@dental/core/orders/draft';
import type { Priced } from '@dental/core/orders/pricing';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProductPicker } from '@/components/search/ProductPicker';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { LineList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { PanelRow } from '@/components/ui/Panel';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { Settling } from '@/components/ui/Settling';
import { useUnsavedQuestion } from '@/components/ui/use-unsaved-question';
import { isUnconfirmed } from '@/data/api-error';
import { useOnline } from '@/data/connection';
import { useChangeOwnLines } from '@/data/order-changes';
import { useStockLevels } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { DraftLineCard } from './DraftLineCard';

interface EditOrderProps {
  catalog: Catalog;
  order: Order;
  /** Lines to add from the start, at the prices that the customer saw. They leave the cart once they are saved. */
  cart: Pick<Priced, 'variantId' | 'qty' | 'price'>[];
  onBack: () => void;
  /** Must stay the same function between renders. */
  onSaved: () => void;
}

export function EditOrder({ catalog, order, cart, onBack, onSaved }: EditOrderProps): ReactElement {
  const { t, price, slot } = useLocale();
  const [firstDraft] = useState(() => addToDraft(order, new Map(), cart));
  const [draft, setDraft] = useState(firstDraft);
  const [seenPrices, setSeenPrices] = useState(
    () => new Map(cart.map((line) => [line.variantId, line.price])),
  );
  const [isPicking, setPicking] = useState(false);
  const { mutate, reset, error, isPending, isSuccess } = useChangeOwnLines();

  const lines = draftLines(order, draft, catalog, useStockLevels());
  const deltas = lines
    .map(({ variantId, qty, ordered }) => ({ variantId, qty: qty - ordered }))
    .filter(({ qty }) => qty !== 0);
  const oldPriceOf = ({ variantId, ordered, price }: DraftLine): number | undefined =>
    ordered === 0 && seenPrices.get(variantId) !== price ? seenPrices.get(variantId) : undefined;
  const isRepriced = lines.some((line) => oldPriceOf(line) !== undefined);
  const overLimit = lines.filter(({ qty, most }) => qty > most);
  const obstacle =
    (!useOnline() && t('common.needsConnection')) ||
    (overLimit.length > 0 && t('editOrder.overLimit')) ||
    (lines.every(({ qty }) => qty === 0) && t('editOrder.empty'));

  // Where no reply came, the order itself shows that the change went through.
  const isSaved = isSuccess || (isUnconfirmed(error) && deltas.length === 0);
  useUnsavedQuestion(!isSaved && draft !== firstDraft && deltas.length > 0);
  useEffect(() => void (isSaved && onSaved()), [isSaved, onSaved]);

  function edit(quantities: Iterable<readonly [number, number]>): void {
    reset();
    setDraft(new Map([...draft, ...quantities]));
  }

  function add({ variant, price }: Offer): void {
    setPicking(false);
    setSeenPrices(new Map([...seenPrices, [variant.id, price]]));
    edit(addToDraft(order, draft, [{ variantId: variant.id, qty: 1 }]));
  }

  function acceptPrices(): void {
    reset();
    setSeenPrices(new Map(lines.map((line) => [line.variantId, line.price])));
  }

  const top = (
    <View className="gap-2 pb-2">
      <Notice message={t('editOrder.help', { code: leftToRight(order.code), slot: slot(order.slot) })} />
      <Button compact look="outline" icon="add" label={t('editOrder.add')} onPress={() => setPicking(true)} />
    </View>
  );
  const bar = (
    <BottomBar
      problem={!isPending && (obstacle || (isRepriced && t('checkout.pricesChanged')) || error?.message)}
    >
      {deltas.length > 0 && <PanelRow label={t('editOrder.totalNow')} value={price(order.totalEgp)} />}
      <PanelRow isTotal label={t('common.total')} value={price(totalAfter(order, catalog, deltas))} />
      <Settling on={`${isRepriced} ${overLimit.length > 0}`}>
        {overLimit.length > 0 && !isPending ? (
          <Button
            look="outline"
            label={t('cart.reduceAll')}
            onPress={() => edit(overLimit.map(({ variantId, most }) => [variantId, most] as const))}
          />
        ) : isRepriced && !isPending ? (
          <Button look="outline" label={t('checkout.acceptPrices')} onPress={acceptPrices} />
        ) : (
          <Button
            label={t('editOrder.save')}
            disabled={!isPending && (Boolean(obstacle) || deltas.length === 0)}
            busy={isPending}
            onPress={() => mutate({ order, catalog, deltas, cart })}
          />
        )}
      </Settling>
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand back={onBack} title={t('editOrder.title')} />} bar={bar}>
      <LineList
        data={lines}
        keyExtractor={(line) => String(line.variantId)}
        ListHeaderComponent={top}
        renderItem={({ item }) => (
          <DraftLineCard
            line={item}
            oldPrice={oldPriceOf(item)}
            onChange={(qty) => edit([[item.variantId, qty]])}
          />
        )}
      />
      {isPicking && (
        <ProductPicker title={t('editOrder.add')} onPick={add} onClose={() => setPicking(false)} />
      )}
    </Screen>
  );
}

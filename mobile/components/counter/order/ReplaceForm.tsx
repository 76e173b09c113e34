import type { Order, OrderLine } from '@dental/core/api/orders';
import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { replacementsFor, unreplacedUnits } from '@dental/core/counter/replacements';
import { fromDecimal } from '@dental/core/money';
import { changeRequest } from '@dental/core/orders/changes';
import { unitsLeft } from '@dental/core/orders/lines';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { OfferSummary } from '@/components/products/OfferSummary';
import { Choice, Choices } from '@/components/ui/Choice';
import { Labelled } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Settling } from '@/components/ui/Settling';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useOrderAction } from '@/data/counter';
import { syncShop, useStockLevels } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { UnitsRow } from '../UnitsRow';
import { priceChangeText } from '../wording';

interface ReplaceFormProps {
  catalog: Catalog;
  order: Order;
  line: OrderLine;
  onDone: () => void;
}

/** One tap on a choice makes the change. */
export function ReplaceForm({ catalog, order, line, onDone }: ReplaceFormProps): ReactElement {
  const locale = useLocale();
  const { t, price, label } = locale;
  const { variantId } = line;
  const change = useOrderAction('PUT /orders/:id/lines');
  const missing = unreplacedUnits(order, line);
  const most = missing || unitsLeft(line);
  const [typedQty, setQty] = useState(Infinity);
  const qty = Math.min(typedQty, most);
  const { substitutes, sizes } = replacementsFor(catalog, order, { ...line, qty }, useStockLevels());
  const difference = (offer: Offer): string =>
    priceChangeText(locale, qty * (offer.price - fromDecimal(line.priceSnapshot)));

  /** Units that a substitute stands in for are missing. Those swapped for another size go back on sale. */
  function replace(offer: Offer, isSwap: boolean): void {
    if (change.isPending) return;
    const added = { variantId: offer.variant.id, qty };
    const missingQty = missing > 0 || isSwap ? undefined : line.missingQty + qty;
    const deltas = isSwap ? [{ variantId, qty: -qty }, added] : [added];
    const body = changeRequest(order, catalog, deltas, { insteadOf: variantId, missingQty });
    // A swap of every unit removes the line, and this form with it, before `mutate` would call back.
    change.mutateAsync({ params: { id: order.id }, body }).then(({ totalEgp }) => {
      onDone();
      showToast(t('goods.changeSaved', { total: price(totalEgp) }));
    }, syncShop);
  }

  if (most === 0) return <Notice message={t('goods.nothingToReplace')} />;
  return (
    <>
      {most > 1 && <UnitsRow name={t('goods.unitsToReplace')} max={most} value={qty} onChange={setQty} />}
      {change.error && <Notice kind="error" message={change.error.message} />}
      <Settling on={[...substitutes, ...sizes].map(({ variant }) => variant.id).join()}>
        <View className="gap-gap">
          <Labelled label={t('goods.substitutes')}>
            <Text size="detail" tone="muted">
              {t(substitutes.length > 0 ? 'goods.substitutesHint' : 'goods.noSubstitutes')}
            </Text>
            {substitutes.map((offer) => (
              <Card key={offer.variant.id} className="!py-2" onPress={() => replace(offer, false)}>
                <OfferSummary product={offer.product} variant={offer.variant}>
                  <Text bold size="detail" tone="deep">
                    {difference(offer)}
                  </Text>
                </OfferSummary>
              </Card>
            ))}
          </Labelled>
          {sizes.length > 0 && (
            <Labelled label={t('goods.otherSizes')}>
              <Choices label={t('goods.otherSizes')}>
                {sizes.map((offer) => (
                  <Choice
                    key={offer.variant.id}
                    label={label(offer.variant.label)}
                    detail={difference(offer)}
                    selected={false}
                    onPress={() => replace(offer, missing === 0)}
                  />
                ))}
              </Choices>
            </Labelled>
          )}
        </View>
      </Settling>
    </>
  );
}

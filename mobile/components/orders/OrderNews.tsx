import type { Order } from '@dental/core/api/orders';
import { amendmentsOf, totalAskedFor, type Amendment } from '@dental/core/orders/amendments';
import { isOpen } from '@dental/core/orders/status';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Heading, Text } from '@/components/ui/Text';
import { useCartLines } from '@/data/cart';
import { useLocale } from '@/i18n/use-locale';
import { amendmentWords } from './amendment-words';
import type { Arrival } from './show-placed';

function Confirmation({ arrival }: { arrival: Arrival }): ReactElement {
  const { t } = useLocale();
  const hasLeftovers = useCartLines().length > 0;
  const sentences =
    arrival === 'recovered'
      ? [t('orders.recovered'), hasLeftovers && t('orders.leftInCart')]
      : [t('orders.savedAsList')];
  return (
    <View role="status" className="flex-row items-center gap-gap">
      <Icon name="checkmark-circle" size={48} color="success" />
      <View className="flex-1">
        <Heading>{t('orders.confirmed')}</Heading>
        <Text size="detail" tone="muted">
          {sentences.filter(Boolean).join(' ')}
        </Text>
      </View>
    </View>
  );
}

function ClosedSlot({ order }: { order: Order }): ReactElement {
  const { t, slot } = useLocale();
  return (
    <Notice
      kind="warning"
      message={t('orders.slotClosed', { slot: slot(order.slot), until: slot(order.collectBy) })}
    >
      <Button
        compact
        label={t('orders.chooseAnother')}
        onPress={() => router.navigate(`/reschedule/${order.id}`)}
      />
    </Notice>
  );
}

function Amendments({ order, amendments }: { order: Order; amendments: Amendment[] }): ReactElement {
  const locale = useLocale();
  const { t, price } = locale;
  const [before, after] = [price(totalAskedFor(order) ?? order.totalEgp), price(order.totalEgp)];
  return (
    <Notice
      kind="warning"
      message={before === after ? t('orders.revisedAlike') : t('orders.revised', { before, after })}
    >
      {amendments.map((amendment) => (
        <Text key={`${amendment.kind} ${amendment.item.variantId}`} size="detail" bold>
          {amendmentWords(locale, amendment)}
        </Text>
      ))}
      {amendments.some(({ kind }) => kind === 'replaced' || kind === 'added') && (
        <Text size="detail">{t('orders.mayDecline')}</Text>
      )}
    </Notice>
  );
}

/** What the customer should read before the pass. */
export function OrderNews({ order, arrival }: { order: Order; arrival?: Arrival }): ReactElement | null {
  const { t } = useLocale();
  if (order.cancelReason)
    return <Notice kind="error" message={t('orders.branchReason', { reason: order.cancelReason })} />;
  if (order.status === 'no_show') return <Notice kind="error" message={t('orders.noShow')} />;
  const amendments = isOpen(order.status) ? amendmentsOf(order) : [];
  if (order.slotClosed || amendments.length > 0)
    return (
      <>
        {order.slotClosed && <ClosedSlot order={order} />}
        {amendments.length > 0 && <Amendments order={order} amendments={amendments} />}
      </>
    );
  return arrival && order.status === 'placed' ? <Confirmation arrival={arrival} /> : null;
}

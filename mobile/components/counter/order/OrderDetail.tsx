import type { CounterOrder } from '@dental/core/api/counter';
import { isOpen } from '@dental/core/orders/status';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { usePicks, useSetShorts } from '@/data/counter';
import { useProfile } from '@/data/session';
import { useLocale } from '@/i18n/use-locale';
import type { Arrival } from '../arrival';
import { ShelfList } from '../ShelfList';
import { CancelOrder } from './CancelOrder';
import { CorrectCash } from './CorrectCash';
import { LineCard } from './LineCard';
import { LineSheet } from './LineSheet';
import { linesToPack } from './lines';
import { NoShowButton } from './NoShowButton';
import { OrderFacts } from './OrderFacts';
import { OrderHistory } from './OrderHistory';
import { OrderNotice } from './OrderNotice';

export function OrderDetail({ order, arrival }: { order: CounterOrder; arrival: Arrival }): ReactElement {
  const { t } = useLocale();
  const { picked, setPicked } = usePicks(order, (error) => showToast(error.message));
  // Kept here, since its undo is offered after the sheet has gone.
  const shorts = useSetShorts(order.id);
  const [editedId, setEditedId] = useState<number>();
  const edited = order.lines.find((line) => line.variantId === editedId);
  const toPack = linesToPack(order).map((line) => line.variantId);
  const isManager = useProfile()?.role === 'manager';
  const isPicking = order.status === 'preparing';

  const header = (
    <>
      <OrderNotice order={order} arrival={arrival} />
      <OrderFacts order={order} />
      {order.status === 'ready' && order.noShow !== 'too_early' && <NoShowButton order={order} />}
      {order.status === 'collected' && isManager && <CorrectCash order={order} />}
      <View className="min-h-touch flex-row items-center">
        <Heading className="flex-1">{t('common.items', { count: toPack.length })}</Heading>
        {isPicking && toPack.some((id) => !picked.has(id)) && (
          <Button
            compact
            look="link"
            icon="checkmark-done"
            label={t('counter.tickAll')}
            onPress={() => setPicked(toPack, true)}
            className="-me-4"
          />
        )}
      </View>
    </>
  );
  return (
    <>
      <ShelfList
        lines={order.lines}
        header={header}
        footer={
          <>
            {isOpen(order.status) && <CancelOrder order={order} />}
            <OrderHistory order={order} />
          </>
        }
        renderLine={(line) => (
          <LineCard
            line={line}
            isPicked={picked.has(line.variantId)}
            onPick={isPicking ? (isPicked) => setPicked([line.variantId], isPicked) : undefined}
            onEdit={isOpen(order.status) ? () => setEditedId(line.variantId) : undefined}
          />
        )}
      />
      {edited && isOpen(order.status) && (
        <LineSheet orderId={order.id} line={edited} shorts={shorts} onClose={() => setEditedId(undefined)} />
      )}
    </>
  );
}

import type { CounterOrder } from '@dental/core/api/counter';
import type { Piastres } from '@dental/core/money';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { BottomBar } from '@/components/ui/Screen';
import { Settling } from '@/components/ui/Settling';
import { useOrderAction } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import { ActionBar } from '../ActionBar';
import type { Arrival } from '../arrival';
import { useIsHandedOverByMe } from './ending';
import { Figure } from './Figure';
import { Handover } from './Handover';
import { PackingBar } from './PackingBar';

function UnpackBar({ order }: { order: CounterOrder }): ReactElement {
  const { t } = useLocale();
  const unpacked = useOrderAction('POST /orders/:id/unpacked');
  return (
    <ActionBar
      label={t('counter.unpacked')}
      problem={unpacked.error?.message}
      busy={unpacked.isPending}
      onPress={() => unpacked.mutate({ params: { id: order.id } })}
    />
  );
}

interface OrderBarProps {
  order: CounterOrder;
  arrival: Arrival;
  /** Leaves an order that has no step left. */
  onDone: () => void;
}

/** The order's one next step. After a handover, the change stays in view until the worker moves on. */
export function OrderBar({ order, arrival, onDone }: OrderBarProps): ReactElement {
  const { t, price } = useLocale();
  const [firstStatus] = useState(order.status);
  const [change, setChange] = useState<Piastres>();
  const isMine = useIsHandedOverByMe(order);
  const back = { label: t('counter.backToQueue'), onPress: onDone };

  function nextStep(): ReactElement {
    if (order.status === 'placed' || order.status === 'preparing') return <PackingBar order={order} />;
    if (order.status === 'ready') {
      const isJustPacked = firstStatus !== 'ready';
      return (
        <Handover order={order} startsOpen={arrival === 'pass' && !isJustPacked} onConfirm={setChange}>
          {isJustPacked && <Button compact look="outline" {...back} />}
        </Handover>
      );
    }
    if (order.needsUnpacking) return <UnpackBar order={order} />;
    return (
      <BottomBar>
        {isMine && change !== undefined && <Figure label={t('counter.collected')} value={price(change)} />}
        <Button {...back} />
      </BottomBar>
    );
  }

  return (
    <Settling key={order.status} on={order.status} isNew={order.status !== firstStatus}>
      {nextStep()}
    </Settling>
  );
}

import type { CounterOrder } from '@dental/core/api/counter';
import type { Piastres } from '@dental/core/money';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { BottomBar } from '@/components/ui/Screen';
import { Settling } from '@/components/ui/Settling';
import { isRefusal } from '@/data/api-error';
import { useOrderAction } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import { ActionBar } from '../ActionBar';
import type { Arrival } from '../arrival';
import { Figure } from './Figure';
import { Handover } from './Handover';
import { PackingBar } from './PackingBar';
import { useIsOwnStep } from './status-step';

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

function RefusedStep({ error, onRead }: { error: Error; onRead: () => void }): ReactElement {
  const { t } = useLocale();
  const message = isRefusal(error, 'wrong_status')
    ? t('counter.statusMoved', { status: t(`status.${error.body.status}`) })
    : error.message;
  return (
    <Column className="px-gutter py-2">
      <Notice kind="warning" message={message}>
        <Button compact look="outline" label={t('counter.understood')} onPress={onRead} />
      </Notice>
    </Column>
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
  // Held here, so that a refusal outlasts the bar whose button was pressed.
  const packing = useOrderAction('PATCH /orders/:id/status');
  const isOwnStep = useIsOwnStep(order);
  const back = { label: t('counter.backToQueue'), onPress: onDone };

  function nextStep(): ReactElement {
    if (order.status === 'placed' || order.status === 'preparing')
      return <PackingBar order={order} packing={packing} />;
    if (order.status === 'ready') {
      const isJustPacked = firstStatus !== 'ready';
      return (
        <Handover order={order} startsOpen={arrival === 'pass' && !isJustPacked} onConfirm={setChange}>
          {isJustPacked && <Button compact look="outline" {...back} />}
        </Handover>
      );
    }
    if (order.needsUnpacking) return <UnpackBar order={order} />;
    const showsChange = order.status === 'collected' && isOwnStep && change !== undefined;
    return (
      <BottomBar>
        {showsChange && <Figure label={t('counter.collected')} value={price(change)} />}
        <Button {...back} />
      </BottomBar>
    );
  }

  return (
    <>
      {isRefusal(packing.error) && <RefusedStep error={packing.error} onRead={packing.reset} />}
      <Settling key={order.status} on={order.status} isNew={order.status !== firstStatus}>
        {nextStep()}
      </Settling>
    </>
  );
}

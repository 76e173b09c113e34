import type { CounterOrder } from '@dental/core/api/counter';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialog';
import { BottomBar } from '@/components/ui/Screen';
import { useOrderAction, usePicks } from '@/data/counter';
import { feelSuccess } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';
import { ActionBar } from '../ActionBar';
import type { Arrival } from '../arrival';
import { Handover } from './Handover';
import { linesToPack } from './lines';

function PackingBar({ order }: { order: CounterOrder }): ReactElement {
  const { t } = useLocale();
  const change = useOrderAction('PATCH /orders/:id/status');
  const { picked } = usePicks(order);
  const lines = linesToPack(order);
  const unticked = lines.filter((line) => !picked.has(line.variantId)).length;
  const status = order.status === 'placed' ? 'preparing' : 'ready';
  const isEmpty = status === 'ready' && lines.length === 0;

  async function moveOn(): Promise<void> {
    // Someone who packs from a printed list ticks nothing; someone who ticked most lines has missed the rest.
    const hasGaps = status === 'ready' && unticked > 0 && unticked < lines.length;
    const question = {
      title: t('counter.unticked', { count: unticked }),
      confirmLabel: t('counter.readyAnyway'),
    };
    if (hasGaps && !(await ask(question))) return;
    change.mutate({ params: { id: order.id }, body: { status } }, { onSuccess: feelSuccess });
  }

  return (
    <ActionBar
      label={t(status === 'ready' ? 'counter.ready' : 'counter.start')}
      problem={isEmpty ? t('counter.nothingLeft') : change.error?.message}
      disabled={isEmpty}
      busy={change.isPending}
      onPress={moveOn}
    />
  );
}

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

/** The order's one next step. */
export function OrderBar({ order, arrival, onDone }: OrderBarProps): ReactElement {
  const { t } = useLocale();
  const [cameForHandover] = useState(arrival === 'pass' && order.status === 'ready');
  if (order.status === 'ready') return <Handover order={order} startsOpen={cameForHandover} />;
  if (order.status === 'placed' || order.status === 'preparing')
    return <PackingBar key={order.status} order={order} />;
  if (order.needsUnpacking) return <UnpackBar order={order} />;
  return (
    <BottomBar>
      <Button label={t('counter.backToQueue')} onPress={onDone} />
    </BottomBar>
  );
}

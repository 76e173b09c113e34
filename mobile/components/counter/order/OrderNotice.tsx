import type { CounterOrder } from '@dental/core/api/counter';
import { isOpen } from '@dental/core/orders/status';
import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/i18n/use-locale';
import type { Arrival } from '../arrival';
import { workerText } from '../wording';
import { endingOf, useIsHandedOverByMe } from './ending';

/** Says plainly why an order can't be handed over. */
export function OrderNotice({
  order,
  arrival,
}: {
  order: CounterOrder;
  arrival: Arrival;
}): ReactElement | null {
  const locale = useLocale();
  const { t, slot } = locale;
  const { status, cancelReason } = order;
  // One's own handover is good news; a pass that was used before, or by a colleague just now, is a warning.
  const [wasOpen] = useState(isOpen(status));
  const isMine = useIsHandedOverByMe(order);
  if (isOpen(status)) {
    const isEarly = arrival === 'pass' && status !== 'ready';
    return isEarly ? <Notice kind="warning" message={t('counter.notReady')} /> : null;
  }

  const ending = endingOf(order);
  const facts = { name: workerText(locale, ending?.by ?? null), when: ending ? slot(ending.when) : '' };
  if (status === 'collected') {
    const isReused = arrival === 'pass' && !(wasOpen && isMine);
    return (
      <Notice
        kind={isReused ? 'error' : 'info'}
        message={t(isReused ? 'counter.alreadyCollected' : 'counter.wasCollected', facts)}
      />
    );
  }
  const sentences = [
    t(status === 'no_show' ? 'counter.wasNoShow' : 'counter.wasCancelled', facts),
    cancelReason && t('counter.reasonWas', { reason: cancelReason }),
    order.needsUnpacking && t('counter.unpackHint'),
  ];
  return <Notice kind="error" message={sentences.filter(Boolean).join('\n')} />;
}

import type { CounterOrder } from '@dental/core/api/counter';
import { isOpen } from '@dental/core/orders/status';
import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/i18n/use-locale';
import type { Arrival } from '../arrival';
import { statusStep, useIsOwnStep } from './status-step';

interface OrderNoticeProps {
  order: CounterOrder;
  arrival: Arrival;
}

/** Says why an order can't be handed over, or what a colleague has just done with it. */
export function OrderNotice({ order, arrival }: OrderNoticeProps): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const { status, cancelReason } = order;
  const [firstStatus] = useState(status);
  const isOwnStep = useIsOwnStep(order);
  const step = statusStep(locale, order);

  if (isOpen(status)) {
    const sentences = [
      arrival === 'pass' && status !== 'ready' && t('counter.notReady'),
      status !== firstStatus && !isOwnStep && t('counter.setBy', { ...step, status: t(`status.${status}`) }),
      order.slotClosed && t('counter.slotClosed'),
    ].filter(Boolean);
    return sentences.length > 0 ? <Notice kind="warning" message={sentences.join('\n')} /> : null;
  }
  if (status === 'collected') {
    // One's own handover is good news; a pass that was used before, or by a colleague just now, is a warning.
    const isReused = arrival === 'pass' && !(isOpen(firstStatus) && isOwnStep);
    return (
      <Notice
        kind={isReused ? 'error' : 'info'}
        message={t(isReused ? 'counter.alreadyCollected' : 'counter.wasCollected', step)}
      />
    );
  }
  const sentences = [
    t(status === 'no_show' ? 'counter.wasNoShow' : 'counter.wasCancelled', step),
    cancelReason && t('counter.reasonWas', { reason: cancelReason }),
    order.needsUnpacking && t('counter.unpackHint'),
  ];
  return <Notice kind="error" message={sentences.filter(Boolean).join('\n')} />;
}

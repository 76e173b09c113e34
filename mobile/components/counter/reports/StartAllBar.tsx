import { MAX_STARTED_AT_ONCE } from '@dental/core/api/counter';
import type { ReactElement } from 'react';
import { ask } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useStartOrders } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import { ActionBar } from '../ActionBar';

export function StartAllBar({ placedIds }: { placedIds: string[] }): ReactElement {
  const { t } = useLocale();
  const start = useStartOrders();
  const orderIds = placedIds.slice(0, MAX_STARTED_AT_ONCE);
  const orders = (count: number): string => t('counter.orders', { count });
  const label = t('counter.startAll', { orders: orders(orderIds.length) });

  async function startAll(): Promise<void> {
    if (!(await ask({ title: label, message: t('counter.startAllHint'), confirmLabel: t('counter.start') })))
      return;
    start.mutate(
      { body: { orderIds } },
      { onSuccess: ({ started }) => showToast(t('counter.started', { orders: orders(started) })) },
    );
  }

  const isDone = orderIds.length === 0;
  return (
    <ActionBar
      label={isDone ? t('counter.allStarted') : label}
      disabled={isDone}
      problem={start.error?.message}
      busy={start.isPending}
      onPress={startAll}
    />
  );
}

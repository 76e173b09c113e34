import { MAX_STARTED_AT_ONCE, type PickList } from '@dental/core/api/counter';
import type { ReactElement } from 'react';
import { ask } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useStartOrders } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import { ActionBar } from '../ActionBar';
import { tellFailure } from '../tell';

interface StartAllBarProps {
  list: PickList;
  slotStart: string | undefined;
}

export function StartAllBar({ list: { placedIds, date }, slotStart }: StartAllBarProps): ReactElement {
  const { t } = useLocale();
  const start = useStartOrders();
  const orderIds = placedIds.slice(0, MAX_STARTED_AT_ONCE);
  const orders = (count: number): string => t('counter.orders', { count });
  const label = t('counter.startAll', { orders: orders(orderIds.length) });

  async function startAll(): Promise<void> {
    if (!(await ask({ title: label, message: t('counter.startAllHint'), confirmLabel: t('counter.start') })))
      return;
    const onSuccess = ({ started }: { started: number }): void => {
      const title = t('counter.started', { orders: orders(started) });
      if (started === orderIds.length) showToast(title);
      else void ask({ title, message: t('counter.leftOut', { orders: orders(orderIds.length - started) }) });
    };
    // Not `mutate`: this bar goes when the list empties, and would take the news with it.
    await start.mutateAsync({ body: { orderIds, date, slotStart } }).then(onSuccess, tellFailure);
  }

  const isDone = orderIds.length === 0;
  return (
    <ActionBar
      label={isDone ? t('counter.allStarted') : label}
      disabled={isDone}
      busy={start.isPending}
      onPress={startAll}
    />
  );
}

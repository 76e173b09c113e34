import type { CounterOrder } from '@dental/core/api/counter';
import { linesToPack } from '@dental/core/counter/packing';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ask } from '@/components/ui/dialog';
import { Text } from '@/components/ui/Text';
import { isRefusal } from '@/data/api-error';
import { statusCall, type useOrderAction } from '@/data/counter';
import { usePicks } from '@/data/counter-ticks';
import { feelSuccess } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';
import { ActionBar } from '../ActionBar';

function Progress({ done, all }: { done: number; all: number }): ReactElement {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center gap-gap">
      <Text bold size="detail" tone="deep">
        {t('counter.picked', { done, all })}
      </Text>
      <View className="h-2 flex-1 flex-row overflow-hidden rounded-full bg-band">
        <View className="bg-accent" style={{ width: `${(100 * done) / all}%` }} />
      </View>
    </View>
  );
}

interface PackingBarProps {
  order: CounterOrder;
  packing: ReturnType<typeof useOrderAction<'PATCH /orders/:id/status'>>;
}

/** Start, then Mark ready, with the ticks counted in view however long the list is. */
export function PackingBar({ order, packing }: PackingBarProps): ReactElement {
  const { t } = useLocale();
  const { isPicked } = usePicks(order);
  const lines = linesToPack(order.lines);
  const unticked = lines.filter((line) => !isPicked(line)).length;
  const status = order.status === 'placed' ? 'preparing' : 'ready';
  const isEmpty = status === 'ready' && lines.length === 0;
  // A refusal is shown above the bar, until it is read.
  const failure =
    !isRefusal(packing.error) && packing.variables?.body.status === status && packing.error?.message;

  async function moveOn(): Promise<void> {
    const question = {
      title: t('counter.unticked', { count: unticked }),
      confirmLabel: t('counter.readyAnyway'),
    };
    if (status === 'ready' && unticked > 0 && !(await ask(question))) return;
    packing.mutate(statusCall(order, status), { onSuccess: feelSuccess });
  }

  return (
    <ActionBar
      label={t(status === 'ready' ? 'counter.ready' : 'counter.start')}
      problem={isEmpty ? t('counter.nothingLeft') : failure}
      disabled={isEmpty}
      busy={packing.isPending}
      onPress={moveOn}
    >
      {status === 'ready' && !isEmpty && <Progress done={lines.length - unticked} all={lines.length} />}
    </ActionBar>
  );
}

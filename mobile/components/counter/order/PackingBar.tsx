import type { CounterOrder } from '@dental/core/api/counter';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ask } from '@/components/ui/dialog';
import { Text } from '@/components/ui/Text';
import { useOrderAction, usePicks } from '@/data/counter';
import { feelSuccess } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';
import { ActionBar } from '../ActionBar';
import { linesToPack } from './lines';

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

/** Start, then Mark ready, with the ticks counted in view however long the list is. */
export function PackingBar({ order }: { order: CounterOrder }): ReactElement {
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
    >
      {status === 'ready' && !isEmpty && <Progress done={lines.length - unticked} all={lines.length} />}
    </ActionBar>
  );
}

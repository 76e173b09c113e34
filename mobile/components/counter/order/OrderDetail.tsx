import type { CounterOrder } from '@dental/core/api/counter';
import { linesToPack } from '@dental/core/counter/packing';
import { unreplacedUnits } from '@dental/core/counter/replacements';
import { isOpen } from '@dental/core/orders/status';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Text';
import { useOnline } from '@/data/connection';
import { useSetShorts } from '@/data/counter';
import { setTicks, usePicks } from '@/data/counter-ticks';
import { useProfile } from '@/data/session';
import { useLocale } from '@/i18n/use-locale';
import type { Arrival } from '../arrival';
import { DroppedTicks } from '../DroppedTicks';
import { ShelfList } from '../ShelfList';
import { AddItem } from './AddItem';
import { BackToPreparing } from './BackToPreparing';
import { BlockCustomer } from './BlockCustomer';
import { CancelOrder } from './CancelOrder';
import { CorrectCash } from './CorrectCash';
import { LineSheet, type LineTab } from './LineSheet';
import { NoShowButton } from './NoShowButton';
import { OrderFacts } from './OrderFacts';
import { OrderHistory } from './OrderHistory';
import { OrderNotice } from './OrderNotice';
import { OtherBags } from './OtherBags';
import { PackingLine } from './PackingLine';

export function OrderDetail({ order, arrival }: { order: CounterOrder; arrival: Arrival }): ReactElement {
  const { t } = useLocale();
  const online = useOnline();
  const picks = usePicks(order);
  // Kept here, since its undo is offered after the sheet has gone.
  const shorts = useSetShorts(order.id);
  const [editing, setEditing] = useState<{ variantId: number; tab: LineTab }>();
  const edited = order.lines.find((line) => line.variantId === editing?.variantId);
  const toPack = linesToPack(order.lines);
  const unticked = toPack.filter((line) => !picks.isPicked(line));
  const isManager = useProfile()?.role === 'manager';
  const { status } = order;
  const canEdit = isOpen(status);

  const header = (
    <>
      <DroppedTicks />
      <OrderNotice order={order} arrival={arrival} />
      <OrderFacts order={order} />
      <OtherBags bags={order.otherBags} />
      {status === 'ready' && order.noShow !== 'too_early' && <NoShowButton order={order} />}
      {status === 'collected' && isManager && <CorrectCash order={order} />}
      <View className="-me-4 min-h-touch flex-row flex-wrap items-center">
        <Heading className="grow">{t('common.items', { count: toPack.length })}</Heading>
        {status === 'preparing' && unticked.length > 0 && (
          <Button
            compact
            look="link"
            icon="checkmark-done"
            label={t('counter.tickAll')}
            onPress={() => setTicks(order, unticked, true)}
          />
        )}
        {canEdit && <AddItem order={order} />}
      </View>
    </>
  );
  const footer = (
    <>
      {status === 'ready' && <BackToPreparing order={order} />}
      {canEdit && (
        <Button
          look="outline"
          icon="calendar-outline"
          label={t('counter.move')}
          disabled={!online}
          onPress={() => router.push(`/reschedule/${order.id}`)}
        />
      )}
      {canEdit && <CancelOrder order={order} />}
      <BlockCustomer order={order} />
      <OrderHistory order={order} />
    </>
  );
  return (
    <>
      <ShelfList
        lines={order.lines}
        header={header}
        footer={footer}
        renderLine={(line) => {
          const { variantId } = line;
          // In a Ready order, only a line that has grown since is still to be picked.
          const takesTick = status === 'preparing' || (status === 'ready' && !line.picked);
          const canReplace = canEdit && line.missingQty > 0 && unreplacedUnits(order, line) > 0;
          return (
            <PackingLine
              line={line}
              isPicked={picks.isPicked(line)}
              isUnsent={picks.isUnsent(line)}
              lacking={order.shortages.find((shortage) => shortage.variantId === variantId)?.lacking}
              onPick={takesTick ? (picked) => setTicks(order, [line], picked) : undefined}
              onEdit={canEdit ? () => setEditing({ variantId, tab: 'short' }) : undefined}
              onReplace={canReplace ? () => setEditing({ variantId, tab: 'replace' }) : undefined}
            />
          );
        }}
      />
      {editing && edited && canEdit && (
        <LineSheet
          order={order}
          line={edited}
          firstTab={editing.tab}
          shorts={shorts}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

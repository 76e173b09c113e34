import type { QueueEntry } from '@dental/core/api/counter';
import { leftToRight } from '@dental/core/language';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatusPill } from './StatusPill';
import { PanelRow } from '@/components/ui/Panel';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { Card } from './Card';

interface QueueCardProps {
  order: QueueEntry;
  onPress: () => void;
  /** Where no heading names the slot. */
  showsSlot?: boolean;
  selected?: boolean;
}

export function QueueCard({ order, onPress, showsSlot, selected }: QueueCardProps): ReactElement {
  const { t, price, slot } = useLocale();
  return (
    <Card onPress={onPress} className={`!gap-0.5 !py-2 ${selected ? '!border-accent !bg-page' : ''}`}>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text size="heading" className="grow">
          {leftToRight(order.code)}
        </Text>
        {order.overdue && <Pill label={t('counter.overdue')} color="danger" />}
        <StatusPill status={order.status} />
      </View>
      <View className="flex-row items-baseline gap-gap">
        <Text numberOfLines={1} className="flex-1">
          {order.customerName || t('counter.noName')}
        </Text>
        <Text size="detail" tone="muted">
          {order.status === 'preparing'
            ? t('counter.picked', { done: order.pickedCount, all: order.lineCount })
            : t('common.items', { count: order.lineCount })}
        </Text>
      </View>
      {showsSlot && <PanelRow label={slot(order.slot)} value={price(order.totalEgp)} />}
    </Card>
  );
}

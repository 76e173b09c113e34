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
  /** It was found by the sound of the name, so it may be somebody else's. */
  soundsAlike?: boolean;
  selected?: boolean;
}

export function QueueCard({
  order,
  onPress,
  showsSlot,
  soundsAlike,
  selected,
}: QueueCardProps): ReactElement {
  const { t, price, slot, list } = useLocale();
  const warnings = [
    soundsAlike && t('counter.soundsAlike'),
    order.shortOfStock && t('goods.shortOfStock'),
    order.otherBags > 0 && t('counter.otherBags', { count: order.otherBags }),
  ].filter((warning) => warning !== false && warning !== undefined);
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
      {warnings.length > 0 && (
        <Text bold size="detail" tone="deep">
          {list(warnings)}
        </Text>
      )}
      {showsSlot && <PanelRow label={slot(order.slot)} value={price(order.totalEgp)} />}
    </Card>
  );
}

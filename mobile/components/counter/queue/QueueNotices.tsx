import { leftToRight } from '@dental/core/language';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useDroppedTicks } from '@/data/counter-ticks';
import { useLocale } from '@/i18n/use-locale';
import { DroppedTicks } from '../DroppedTicks';

const MOST_CODES = 8;

interface QueueNoticesProps {
  isFromCopies: boolean;
  /** The codes of the orders that stock may not cover. */
  shortOfStock?: string[];
}

export function QueueNotices({ isFromCopies, shortOfStock = [] }: QueueNoticesProps): ReactElement | null {
  const { t, list } = useLocale();
  const { dropped } = useDroppedTicks();
  if (!isFromCopies && shortOfStock.length === 0 && dropped.length === 0) return null;
  const codes = shortOfStock.slice(0, MOST_CODES).map(leftToRight);
  if (shortOfStock.length > MOST_CODES)
    codes.push(t('goods.andMore', { more: shortOfStock.length - MOST_CODES }));
  return (
    <View className="gap-2 pb-gap">
      <DroppedTicks />
      {isFromCopies && <Notice message={t('counter.copiesOnly')} />}
      {codes.length > 0 && <Notice kind="warning" message={t('goods.shortOrders', { codes: list(codes) })} />}
    </View>
  );
}

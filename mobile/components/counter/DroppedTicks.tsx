import { leftToRight } from '@dental/core/language';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDroppedTicks } from '@/data/counter-ticks';
import { useLocale } from '@/i18n/use-locale';
import { itemName } from './wording';

export function DroppedTicks(): ReactElement | null {
  const locale = useLocale();
  const { t, list } = locale;
  const { dropped, dismiss } = useDroppedTicks();
  if (dropped.length === 0) return null;
  const rows = dropped.map((tick) => list([leftToRight(tick.code), itemName(locale, tick)]));
  return (
    <Notice kind="warning" message={[t('counter.ticksDropped'), ...rows].join('\n')}>
      <Button compact look="outline" label={t('counter.understood')} onPress={dismiss} />
    </Notice>
  );
}

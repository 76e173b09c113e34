import type { CounterOrder } from '@dental/core/api/counter';
import { leftToRight } from '@dental/core/language';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/i18n/use-locale';

export function OtherBags({ bags }: { bags: CounterOrder['otherBags'] }): ReactElement | null {
  const { t, list, slot } = useLocale();
  if (bags.length === 0) return null;
  const rows = bags.map((bag) => list([leftToRight(bag.code), t(`status.${bag.status}`), slot(bag.slot)]));
  return <Notice message={[t('counter.alsoHas'), ...rows].join('\n')} />;
}

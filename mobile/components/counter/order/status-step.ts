import type { CounterOrder } from '@dental/core/api/counter';
import { useProfile } from '@/data/session';
import type { Locale } from '@/i18n/use-locale';
import { workerText } from '../wording';

/** Who gave the order its present status, and when. */
export function statusStep(
  locale: Locale,
  { history, status }: CounterOrder,
): { name: string; when: string } {
  const step = history.filter((event) => event.kind === status).pop();
  return { name: workerText(locale, step?.by ?? null), when: step ? locale.slot(step.when) : '' };
}

export function useIsOwnStep(order: CounterOrder): boolean {
  return useProfile()?.id === order.statusSetBy;
}

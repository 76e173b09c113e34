import type { AffectedOrder } from '@dental/core/api/stock';
import { leftToRight } from '@dental/core/language';
import { ask } from '@/components/ui/dialog';
import { currentLocale } from '@/i18n/use-locale';

/** Names the open orders that a change of stock has left short. */
export function tellAffected(orders: AffectedOrder[]): void {
  if (orders.length === 0) return;
  const { t, list, slot } = currentLocale();
  const rows = orders.map((order) =>
    list([leftToRight(order.code), order.customerName || t('counter.noName'), slot(order.slot)]),
  );
  void ask({
    title: t('goods.affected'),
    message: [t('goods.affectedHint'), ...new Set(rows)].join('\n'),
  });
}

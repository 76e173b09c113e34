import type { AffectedOrder } from '@dental/core/api/stock';
import { leftToRight } from '@dental/core/language';
import { ask } from '@/components/ui/dialog';
import { currentLocale } from '@/i18n/use-locale';

// News that must stay until it is read, even if the control that caused it has gone.

export function tellFailure(error: Error): void {
  void ask({ title: currentLocale().t('counter.notChanged'), message: error.message });
}

export function tellAffected(orders: AffectedOrder[]): void {
  if (orders.length === 0) return;
  const { t, list, slot } = currentLocale();
  const rows = orders.map((order) =>
    list([leftToRight(order.code), order.customerName || t('counter.noName'), slot(order.slot)]),
  );
  void ask({ title: t('counter.affected'), message: [t('counter.affectedHint'), ...rows].join('\n') });
}

import type { Order } from '@dental/core/api/orders';
import type { ReactElement } from 'react';
import { ShareButton } from '@/components/ui/ShareButton';
import { useBranch } from '@/data/branch';
import { useLocale } from '@/i18n/use-locale';

/** All that a friend needs to collect the order. */
export function SharePassButton({ order }: { order: Order }): ReactElement {
  const { t, name, pick, list, slot, price } = useLocale();
  const branch = useBranch().data;
  const text = (): string =>
    [
      `${t('common.sharedCode')}: ${order.code}`,
      `${t('checkout.time')}: ${order.slotClosed ? t('orders.needsNewTime') : slot(order.slot)}`,
      `${t('orders.collectBy')}: ${slot(order.collectBy)}`,
      branch && `${t('checkout.branch')}: ${list([name(branch), pick(branch.addressAr, branch.addressEn)])}`,
      `${t('orders.cashToBring')}: ${price(order.totalEgp)}`,
    ]
      .filter(Boolean)
      .join('\n');
  return <ShareButton label={t('common.sharePass')} text={text} className="-me-3" />;
}

import type { OrderStatus } from '@dental/core/orders/status';
import type { ReactElement } from 'react';
import { Pill, type PillColor } from '@/components/ui/Pill';
import { useLocale } from '@/i18n/use-locale';

const STATUS_COLORS: Record<OrderStatus, PillColor> = {
  placed: 'info',
  preparing: 'warning',
  ready: 'success',
  collected: 'deep',
  cancelled: 'danger',
  no_show: 'danger',
};

export function StatusPill({ status }: { status: OrderStatus }): ReactElement {
  return <Pill label={useLocale().t(`status.${status}`)} color={STATUS_COLORS[status]} />;
}

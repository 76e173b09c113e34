import type { Order } from '@dental/core/api/orders';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialog';
import { useOnline } from '@/data/connection';
import { statusCall, useOrderAction } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import { tellFailure } from '../tell';

export function BackToPreparing({ order }: { order: Order }): ReactElement {
  const { t } = useLocale();
  const online = useOnline();
  const change = useOrderAction('PATCH /orders/:id/status');
  const label = t('counter.backToPreparing');

  async function takeBack(): Promise<void> {
    const question = {
      title: t('counter.backToPreparingQuestion'),
      message: t('counter.backToPreparingHint'),
      confirmLabel: t('counter.takeBack'),
    };
    if (await ask(question)) await change.mutateAsync(statusCall(order, 'preparing')).catch(tellFailure);
  }

  return (
    <Button
      look="outline"
      icon="hourglass"
      label={label}
      disabled={!online}
      busy={change.isPending}
      onPress={takeBack}
    />
  );
}

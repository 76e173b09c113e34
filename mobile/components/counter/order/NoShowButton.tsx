import type { CounterOrder } from '@dental/core/api/counter';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialog';
import { useOnline } from '@/data/connection';
import { statusCall, useOrderAction } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import { tellFailure } from '../tell';

export function NoShowButton({ order }: { order: CounterOrder }): ReactElement {
  const { t, slot } = useLocale();
  const online = useOnline();
  const change = useOrderAction('PATCH /orders/:id/status');
  const needsTheirWord = order.noShow === 'if_confirmed';

  async function mark(): Promise<void> {
    const confirmed = await ask({
      title: t('counter.noShowQuestion'),
      message: needsTheirWord
        ? t('counter.noShowEarly', { when: slot(order.collectBy) })
        : t('counter.noShowDue'),
      confirmLabel: t(needsTheirWord ? 'counter.noShowConfirmed' : 'counter.noShow'),
      destructive: true,
    });
    if (!confirmed) return;
    await change
      .mutateAsync(statusCall(order, 'no_show', { customerConfirmed: needsTheirWord }))
      .catch(tellFailure);
  }

  return (
    <Button
      look="outline"
      icon="person-remove-outline"
      label={t('counter.noShow')}
      disabled={!online}
      busy={change.isPending}
      onPress={mark}
    />
  );
}

import type { Order } from '@dental/core/api/orders';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/Notice';
import { useProfile } from '@/data/session';
import { useBlockCustomer } from '@/data/team';
import { useLocale } from '@/i18n/use-locale';

/** For managers only. */
export function BlockCustomer({ order: { userId, customer } }: { order: Order }): ReactElement | null {
  const { t } = useLocale();
  const block = useBlockCustomer();
  if (useProfile()?.role !== 'manager' || !userId) return null;
  if (block.data) return <Notice message={t('team.blockDone', { orders: block.data.cancelled })} />;

  async function confirm(id: string): Promise<void> {
    const title = t('team.blockQuestion', { name: customer?.name || t('counter.noName') });
    const question = { title, message: t('team.blockEffect'), confirmLabel: t('team.blockConfirm') };
    if (await ask({ ...question, destructive: true })) block.mutate({ params: { id } });
  }

  return (
    <>
      {block.error && <Notice kind="error" message={block.error.message} />}
      <Button
        look="dangerLink"
        label={t('team.block')}
        busy={block.isPending}
        onPress={() => confirm(userId)}
      />
    </>
  );
}

import { DAYS_UNTIL_PURGE } from '@dental/core/accounts';
import type { ReactElement } from 'react';
import { ask } from '@/components/ui/dialog';
import { MenuRow } from '@/components/ui/MenuRow';
import { useDeleteAccount } from '@/data/account';
import { isUnconfirmed } from '@/data/api-error';
import { useLocale } from '@/i18n/use-locale';

export function DeleteAccountRow(): ReactElement {
  const { t, day } = useLocale();
  const deletion = useDeleteAccount(
    ({ purgeOn }) =>
      void ask({
        title: t('profile.deleted', { date: day(purgeOn ?? '') }),
        message: t('profile.deletedHint'),
      }),
  );

  async function askToDelete(): Promise<void> {
    const isConfirmed = await ask({
      title: t('profile.deleteQuestion'),
      message: t('profile.deleteHint', { days: DAYS_UNTIL_PURGE }),
      confirmLabel: t('profile.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    // A promise, since this row is gone if the deletion has signed the device out.
    await deletion.mutateAsync().catch((error: Error) =>
      ask({
        title: t(isUnconfirmed(error) ? 'profile.deleteUnconfirmed' : 'profile.deleteFailed'),
        message: error.message,
      }),
    );
  }

  return (
    <MenuRow isLeaving icon="trash-outline" label={t('profile.delete')} onPress={() => void askToDelete()} />
  );
}

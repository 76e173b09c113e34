import { DAYS_UNTIL_PURGE } from '@dental/core/accounts';
import type { ReactElement } from 'react';
import { ask } from '@/components/ui/dialog';
import { MenuRow } from '@/components/ui/MenuRow';
import { useDeleteAccount } from '@/data/account';
import { useLocale } from '@/i18n/use-locale';

export function DeleteAccountRow(): ReactElement {
  const { t, day } = useLocale();
  const deletion = useDeleteAccount();

  async function askToDelete(): Promise<void> {
    const isConfirmed = await ask({
      title: t('profile.deleteQuestion'),
      message: t('profile.deleteHint', { days: DAYS_UNTIL_PURGE }),
      confirmLabel: t('profile.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    // A promise, since this row is gone by the time that it succeeds.
    await deletion.mutateAsync({}).then(
      ({ purgeOn }) =>
        ask({ title: t('profile.deleted', { date: day(purgeOn ?? '') }), message: t('profile.deletedHint') }),
      (error: Error) => ask({ title: t('profile.deleteFailed'), message: error.message }),
    );
  }

  return (
    <MenuRow isLeaving icon="trash-outline" label={t('profile.delete')} onPress={() => void askToDelete()} />
  );
}

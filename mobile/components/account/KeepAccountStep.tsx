import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/states';
import { abandonSignIn, useKeepAccount, type SignIn } from '@/data/sign-in';
import { useLocale } from '@/i18n/use-locale';

export function KeepAccountStep({
  signIn,
  onDecline,
}: {
  signIn: SignIn;
  onDecline: () => void;
}): ReactElement {
  const { t, day } = useLocale();
  const keep = useKeepAccount(signIn);

  function decline(): void {
    abandonSignIn(signIn);
    onDecline();
  }

  return (
    <ScrollBody>
      <EmptyState
        icon="hourglass"
        title={t('account.keepQuestion')}
        message={t('account.keepHint', { date: day(signIn.profile.purgeOn ?? '') })}
      />
      {keep.error && <Notice kind="error" message={keep.error.message} />}
      <Button label={t('account.keep')} busy={keep.isPending} onPress={keep.mutate} />
      <Button look="dangerLink" label={t('account.keepNot')} disabled={keep.isPending} onPress={decline} />
    </ScrollBody>
  );
}

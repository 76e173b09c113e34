import type { ReactElement } from 'react';
import { ProfileForm } from '@/components/account/ProfileForm';
import { TitleBand } from '@/components/ui/Band';
import { signOut } from '@/data/account';
import { useProfile } from '@/data/session';
import { useLocale } from '@/i18n/use-locale';

export default function WelcomeScreen(): ReactElement | null {
  const { t } = useLocale();
  const profile = useProfile();
  return (
    profile && (
      <ProfileForm
        profile={profile}
        band={<TitleBand title={t('account.welcome')} back={signOut} />}
        submitLabel={t('account.continue')}
      />
    )
  );
}

import { useCallback, type ReactElement } from 'react';
import { ProfileForm } from '@/components/account/ProfileForm';
import { goBack, TitleBand } from '@/components/ui/Band';
import { showToast } from '@/components/ui/toast';
import { useProfile } from '@/data/session';
import { useLocale } from '@/i18n/use-locale';

export default function MyDetailsScreen(): ReactElement | null {
  const { t } = useLocale();
  const profile = useProfile();

  const finish = useCallback(() => {
    goBack();
    showToast(t('profile.saved'));
  }, [t]);

  return (
    profile && (
      <ProfileForm
        profile={profile}
        band={<TitleBand back title={t('profile.edit')} />}
        submitLabel={t('common.save')}
        onSaved={finish}
      />
    )
  );
}

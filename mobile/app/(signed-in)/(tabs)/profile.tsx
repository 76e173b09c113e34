import { isStaff } from '@dental/core/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BranchRow } from '@/components/account/BranchRow';
import { DeleteAccountRow } from '@/components/account/DeleteAccountRow';
import { FacultyRow } from '@/components/account/FacultyRow';
import { LanguageRow } from '@/components/account/LanguageRow';
import { ProfileSummary } from '@/components/account/ProfileSummary';
import { PublicPageLinks } from '@/components/account/PublicPageLinks';
import { TitleBand } from '@/components/ui/Band';
import { MenuRow } from '@/components/ui/MenuRow';
import { Divider } from '@/components/ui/Panel';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { signOut } from '@/data/account';
import { useProfile } from '@/data/session';
import { useLocale } from '@/i18n/use-locale';

export default function ProfileScreen(): ReactElement | null {
  const { t } = useLocale();
  const profile = useProfile();
  if (!profile) return null;
  return (
    <Screen band={<TitleBand title={t('tabs.profile')} />}>
      <ScrollBody>
        <ProfileSummary profile={profile} />
        <MenuRow icon="create-outline" label={t('profile.edit')} onPress={() => router.push('/my-details')} />
        {profile.role === 'student' && <FacultyRow faculty={profile.faculty} />}
        <LanguageRow />
        <Divider />
        {!isStaff(profile.role) && (
          <MenuRow icon="list-outline" label={t('lists.title')} onPress={() => router.push('/lists')} />
        )}
        {profile.role === 'manager' && (
          <MenuRow icon="people-outline" label={t('team.title')} onPress={() => router.push('/admin/team')} />
        )}
        <BranchRow />
        <Divider />
        <MenuRow isLeaving icon="log-out-outline" label={t('account.signOut')} onPress={signOut} />
        <DeleteAccountRow />
        <PublicPageLinks />
      </ScrollBody>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { LanguageButton } from '@/components/account/LanguageButton';
import { TitleBand } from '@/components/ui/Band';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { signOut } from '@/data/account';
import { useLocale } from '@/i18n/use-locale';

export default function ProfileScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen band={<TitleBand title={t('tabs.profile')} actions={<LanguageButton />} />}>
      <ScrollBody>
        <MenuRow isLeaving icon="log-out-outline" label={t('account.signOut')} onPress={signOut} />
      </ScrollBody>
    </Screen>
  );
}

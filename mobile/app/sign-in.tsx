import type { ReactElement } from 'react';
import { LanguageButton } from '@/components/account/LanguageButton';
import { SignInSteps } from '@/components/account/SignInSteps';
import { TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/i18n/use-locale';

export default function SignInScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen band={<TitleBand title={t('common.appName')} actions={<LanguageButton />} />}>
      <SignInSteps />
    </Screen>
  );
}

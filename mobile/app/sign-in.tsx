import { useState, type ReactElement } from 'react';
import { CodeStep } from '@/components/account/CodeStep';
import { IdentifierStep } from '@/components/account/IdentifierStep';
import { LanguageButton } from '@/components/account/LanguageButton';
import { TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/i18n/use-locale';

export default function SignInScreen(): ReactElement {
  const { t } = useLocale();
  const [identifier, setIdentifier] = useState<string | null>(null);
  return (
    <Screen band={<TitleBand title={t('common.appName')} actions={<LanguageButton />} />}>
      {identifier ? (
        <CodeStep identifier={identifier} onChangeIdentifier={() => setIdentifier(null)} />
      ) : (
        <IdentifierStep onSent={setIdentifier} />
      )}
    </Screen>
  );
}

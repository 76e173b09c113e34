import { ISSUED_CODE_LENGTH } from '@dental/core/accounts';
import { cleanTyped } from '@dental/core/digits';
import { formatIdentifier } from '@dental/core/identifier';
import { leftToRight } from '@dental/core/language';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ScrollBody } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { useVerifyCode, type SignIn } from '@/data/sign-in';
import { useLocale } from '@/i18n/use-locale';

interface IssuedCodeStepProps {
  identifier: string;
  onLeaving: (signIn: SignIn) => void;
  onChangeIdentifier: () => void;
}

/** For a code from the server's own command, which needs no message and passes any lock-out. */
export function IssuedCodeStep({
  identifier,
  onLeaving,
  onChangeIdentifier,
}: IssuedCodeStepProps): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState('');
  const verify = useVerifyCode(onLeaving);
  const code = cleanTyped(typed).replace(/\D/g, '');
  const isWhole = code.length === ISSUED_CODE_LENGTH;
  const submit = (): void => void (isWhole && verify.mutate({ body: { identifier, code } }));
  return (
    <ScrollBody>
      <Heading className="mt-2">{t('account.enterCode')}</Heading>
      <Text tone="muted">{leftToRight(formatIdentifier(identifier))}</Text>
      <Field
        autoFocus
        leftToRight
        label={t('account.issuedCode')}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={verify.error?.message}
      />
      <Button label={t('account.verify')} disabled={!isWhole} busy={verify.isPending} onPress={submit} />
      <Button compact look="link" label={t('account.changeIdentifier')} onPress={onChangeIdentifier} />
    </ScrollBody>
  );
}

import { parseIdentifier } from '@dental/core/identifier';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { ScrollBody } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { useRequestCode } from '@/data/account';
import { useLocale } from '@/i18n/use-locale';

export function IdentifierStep({ onSent }: { onSent: (identifier: string) => void }): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState('');
  const [isInvalid, setInvalid] = useState(false);
  const request = useRequestCode();

  function submit(): void {
    const identifier = parseIdentifier(typed);
    setInvalid(!identifier);
    if (identifier) request.mutate({ body: { identifier } }, { onSuccess: () => onSent(identifier) });
  }

  return (
    <ScrollBody>
      <Banner picture={<Icon name="bag-check" size={72} color="page" />}>
        <Text size="title" tone="page">
          {t('account.tagline')}
        </Text>
      </Banner>
      <Heading className="mt-2">{t('account.signIn')}</Heading>
      <Field
        leftToRight
        label={t('account.identifier')}
        placeholder="010 1234 5678"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={isInvalid ? t('account.identifierInvalid') : request.error?.message}
      />
      <Button label={t('account.sendCode')} busy={request.isPending} onPress={submit} />
    </ScrollBody>
  );
}

import { parseIdentifier } from '@dental/core/identifier';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { useLastEnding } from '@/data/session';
import { useRequestCode, type SentCode } from '@/data/sign-in';
import { useLocale } from '@/i18n/use-locale';
import { IdentifierField } from './IdentifierField';
import { PublicPageLinks } from './PublicPageLinks';

interface IdentifierStepProps {
  typed: string;
  onType: (typed: string) => void;
  onSent: (sent: SentCode) => void;
  onHasCode: (identifier: string) => void;
}

export function IdentifierStep({ typed, onType, onSent, onHasCode }: IdentifierStepProps): ReactElement {
  const { t } = useLocale();
  const [isInvalid, setInvalid] = useState(false);
  const hasLapsed = useLastEnding() === 'lapsed';
  const request = useRequestCode();

  function goOn(next: (identifier: string) => void): void {
    const identifier = parseIdentifier(typed);
    setInvalid(!identifier);
    if (identifier && !request.isPending) next(identifier);
  }
  const submit = (): void => goOn((identifier) => request.mutate(identifier, { onSuccess: onSent }));

  return (
    <ScrollBody>
      <Banner picture={<Icon name="bag-check" size={72} color="page" />}>
        <Text size="title" tone="page">
          {t('account.tagline')}
        </Text>
      </Banner>
      <Heading className="mt-2">{t('account.signIn')}</Heading>
      {hasLapsed && <Notice message={t('account.lapsed')} />}
      <IdentifierField
        autoComplete="username"
        value={typed}
        onChangeText={onType}
        onSubmitEditing={submit}
        error={isInvalid ? t('account.identifierInvalid') : request.error?.message}
      />
      <Button label={t('account.sendCode')} busy={request.isPending} onPress={submit} />
      <Button compact look="link" label={t('account.haveCode')} onPress={() => goOn(onHasCode)} />
      <PublicPageLinks />
    </ScrollBody>
  );
}

import { SIGN_IN_CODE_LENGTH } from '@dental/core/accounts';
import { MINUTE, SECOND } from '@dental/core/duration';
import { formatIdentifier } from '@dental/core/identifier';
import { leftToRight } from '@dental/core/language';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { isRefusal } from '@/data/api-error';
import { useRequestCode, useVerifyCode, type SentCode, type SignIn } from '@/data/sign-in';
import { useLocale } from '@/i18n/use-locale';
import { CodeBoxes } from './CodeBoxes';

/** Counts by the clock, since timers stop while the user is away reading the message. */
function useTimeUntil(instant: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, instant - now);
}

interface CodeStepProps {
  sent: SentCode;
  onSentAgain: (sent: SentCode) => void;
  /** The code was right, but the account is waiting to be deleted. */
  onLeaving: (signIn: SignIn) => void;
  onChangeIdentifier: () => void;
}

export function CodeStep({ sent, onSentAgain, onLeaving, onChangeIdentifier }: CodeStepProps): ReactElement {
  const { t } = useLocale();
  const [code, setCode] = useState('');
  const { identifier } = sent;
  const wait = useTimeUntil(sent.resendAt);
  const request = useRequestCode();
  const verify = useVerifyCode(onLeaving);
  const error = verify.error ?? request.error;

  function enter(typed: string): void {
    setCode(typed);
    if (typed.length < SIGN_IN_CODE_LENGTH || verify.isPending) return;
    verify.mutate(
      { body: { identifier, code: typed } },
      { onError: (failure) => isRefusal(failure) && setCode('') },
    );
  }

  function resend(): void {
    verify.reset();
    request.mutate(identifier, { onSuccess: onSentAgain });
  }

  const countdown =
    wait > MINUTE
      ? t('account.resendInMinutes', { minutes: Math.ceil(wait / MINUTE) })
      : t('account.resendIn', { seconds: Math.ceil(wait / SECOND) });

  return (
    <ScrollBody>
      <Heading className="mt-2">{t('account.enterCode')}</Heading>
      <Text tone="muted">
        {t('account.codeSentTo', { identifier: leftToRight(formatIdentifier(identifier)) })}
      </Text>
      {!sent.isNew && !error && <Notice message={t('account.useEarlierCode')} />}
      {sent.newNumbersPaused && <Notice kind="warning" message={t('account.newNumbersPaused')} />}
      {sent.isDelayed && <Notice kind="warning" message={t('account.codeDelayed')} />}
      <CodeBoxes code={code} onChange={enter} />
      {error && <Notice kind="error" message={error.message} />}
      <Button
        label={t('account.verify')}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        busy={verify.isPending}
        onPress={() => enter(code)}
      />
      <Button
        compact
        look="link"
        label={wait > 0 ? countdown : t('account.resend')}
        disabled={wait > 0}
        busy={request.isPending}
        onPress={resend}
      />
      <Button compact look="link" label={t('account.changeIdentifier')} onPress={onChangeIdentifier} />
    </ScrollBody>
  );
}

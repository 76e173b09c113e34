import { RESEND_WAIT_SECONDS, SIGN_IN_CODE_LENGTH } from '@dental/core/accounts';
import { SECOND } from '@dental/core/duration';
import { formatIdentifier } from '@dental/core/identifier';
import { leftToRight } from '@dental/core/language';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { useRequestCode, useVerifyCode } from '@/data/account';
import { isRefusal } from '@/data/api-error';
import { useLocale } from '@/i18n/use-locale';
import { CodeBoxes } from './CodeBoxes';

/** Counts by the clock, since timers stop while the user is away reading the message. */
function useResendCountdown(): [secondsLeft: number, restart: () => void] {
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  const waited = Math.max(0, Math.floor((now - sentAt) / SECOND));
  return [Math.max(0, RESEND_WAIT_SECONDS - waited), () => setSentAt(Date.now())];
}

interface CodeStepProps {
  identifier: string;
  onChangeIdentifier: () => void;
}

export function CodeStep({ identifier, onChangeIdentifier }: CodeStepProps): ReactElement {
  const { t } = useLocale();
  const [code, setCode] = useState('');
  const [seconds, restartCountdown] = useResendCountdown();
  const request = useRequestCode();
  const verify = useVerifyCode();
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
    request.mutate({ body: { identifier } }, { onSuccess: restartCountdown });
  }

  return (
    <ScrollBody>
      <Heading className="mt-2">{t('account.enterCode')}</Heading>
      <Text tone="muted">
        {t('account.codeSentTo', { identifier: leftToRight(formatIdentifier(identifier)) })}
      </Text>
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
        label={seconds > 0 ? t('account.resendIn', { seconds }) : t('account.resend')}
        disabled={seconds > 0}
        busy={request.isPending}
        onPress={resend}
      />
      <Button compact look="link" label={t('account.changeIdentifier')} onPress={onChangeIdentifier} />
    </ScrollBody>
  );
}

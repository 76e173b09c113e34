import { useState, type ReactElement } from 'react';
import type { SentCode, SignIn } from '@/data/sign-in';
import { CodeStep } from './CodeStep';
import { IdentifierStep } from './IdentifierStep';
import { KeepAccountStep } from './KeepAccountStep';

export function SignInSteps(): ReactElement {
  const [typed, setTyped] = useState('');
  const [sent, setSent] = useState<SentCode | null>(null);
  const [leaving, setLeaving] = useState<SignIn | null>(null);

  function startAgain(): void {
    setSent(null);
    setLeaving(null);
  }

  if (leaving) return <KeepAccountStep signIn={leaving} onDecline={startAgain} />;
  if (!sent) return <IdentifierStep typed={typed} onType={setTyped} onSent={setSent} />;
  // The key starts the step afresh for each new code: empty boxes, no old error, a full countdown.
  return (
    <CodeStep
      key={sent.resendAt}
      sent={sent}
      onSentAgain={setSent}
      onLeaving={setLeaving}
      onChangeIdentifier={startAgain}
    />
  );
}

import { useState, type ReactElement } from 'react';
import type { SentCode, SignIn } from '@/data/sign-in';
import { CodeStep } from './CodeStep';
import { IdentifierStep } from './IdentifierStep';
import { IssuedCodeStep } from './IssuedCodeStep';
import { KeepAccountStep } from './KeepAccountStep';

export function SignInSteps(): ReactElement {
  const [typed, setTyped] = useState('');
  const [sent, setSent] = useState<SentCode | null>(null);
  const [codeHolder, setCodeHolder] = useState<string | null>(null);
  const [leaving, setLeaving] = useState<SignIn | null>(null);

  function startAgain(): void {
    setSent(null);
    setCodeHolder(null);
    setLeaving(null);
  }

  if (leaving) return <KeepAccountStep signIn={leaving} onDecline={startAgain} />;
  if (codeHolder)
    return <IssuedCodeStep identifier={codeHolder} onLeaving={setLeaving} onChangeIdentifier={startAgain} />;
  if (!sent)
    return <IdentifierStep typed={typed} onType={setTyped} onSent={setSent} onHasCode={setCodeHolder} />;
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

import type { Answer } from '@dental/core/api/contract';
import { SECOND } from '@dental/core/duration';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api, withToken } from './api';
import { isRefusal } from './api-error';
import { useSession } from './session';
import { useApiMutation, type Mutation } from './use-api';

export type SignIn = Answer<'POST /auth/verify'>;

export interface SentCode {
  identifier: string;
  /** By this device's clock. */
  resendAt: number;
  /** False where the server sent none because it had sent one already. */
  isNew: boolean;
  /** Today the shop sends no more SMS to numbers without an account. */
  newNumbersPaused?: boolean;
  isDelayed?: boolean;
}

async function requestCode(identifier: string): Promise<SentCode> {
  const after = (seconds: number): number => Date.now() + seconds * SECOND;
  try {
    const { resendAfterSeconds, ...doubts } = await api('POST /auth/request-code', {
      body: { identifier },
    });
    return { identifier, resendAt: after(resendAfterSeconds), isNew: true, ...doubts };
  } catch (error) {
    // These leave an earlier code that works, so they lead on to the code step like a success.
    if (!isRefusal(error, 'too_soon', 'too_many_codes')) throw error;
    return { identifier, resendAt: after(error.body.retryAfterSeconds), isNew: false };
  }
}

export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  return useMutation({ mutationFn: requestCode });
}

/** An account that is waiting to be deleted gets no session until its owner chooses to keep it. */
export function useVerifyCode(onLeaving: (signIn: SignIn) => void): Mutation<'POST /auth/verify'> {
  return useApiMutation('POST /auth/verify', {
    onSuccess: (signIn) => (signIn.profile.purgeOn ? onLeaving(signIn) : useSession.setState(signIn)),
  });
}

export function useKeepAccount(signIn: SignIn): UseMutationResult<SignIn['profile'], Error, void> {
  return useMutation({
    mutationFn: () => api('POST /me/keep', {}, withToken(signIn.token)),
    onSuccess: (profile) => useSession.setState({ token: signIn.token, profile }),
  });
}

export function abandonSignIn(signIn: SignIn): void {
  api('POST /auth/sign-out', {}, withToken(signIn.token)).catch(() => undefined);
}

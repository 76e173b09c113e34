import type { Profile } from '@dental/core/api/accounts';
import { LANGUAGES, type Language } from '@dental/core/language';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import { accountStore, forgetAccountOnDevice } from './account-store';
import { api, withToken } from './api';
import { isUnconfirmed } from './api-error';
import { setLanguage } from './language';
import { endSession, useLastEnding, useSession } from './session';
import { useApiMutation, type Mutation } from './use-api';

/** A language that the user has chosen, until the server knows to write their messages in it. */
const unsentLanguage = accountStore<Language | null>('unsent-language', {
  schema: z.enum(LANGUAGES).nullable(),
  initial: null,
});

function keepProfile(profile: Profile): void {
  if (useSession.getState().profile?.id === profile.id) useSession.setState({ profile });
}

export function useUpdateProfile(): Mutation<'PATCH /me'> {
  return useApiMutation('PATCH /me', { onSuccess: keepProfile });
}

/** `onDeleted` is called once the deletion is known, which after a lost reply can be later than the failure. */
export function useDeleteAccount(
  onDeleted: (profile: Profile) => void,
): UseMutationResult<void, Error, void> {
  async function askToDelete(token: string): Promise<void> {
    const profile = await api('DELETE /me', {}, withToken(token));
    endSession('chosen');
    forgetAccountOnDevice(profile.id);
    onDeleted(profile);
  }

  /** A token that has lapsed can delete nothing, so asking again only fetches the reply that was lost. */
  function findOutAtSignOut(token: string): void {
    const stopWatching = useSession.subscribe((session) => {
      if (session.token === token) return;
      stopWatching();
      if (useLastEnding.getState() === 'lapsed') askToDelete(token).catch(() => undefined);
    });
  }

  return useMutation({
    mutationFn: async () => {
      const token = useSession.getState().token ?? '';
      await askToDelete(token).catch((error: unknown) => {
        if (isUnconfirmed(error)) findOutAtSignOut(token);
        throw error;
      });
    },
  });
}

/** Picks up a role granted since. The account's language changes only by choice, never by the phone that it is used on. */
export async function syncProfile(): Promise<void> {
  const [before, language] = [useSession.getState().profile, unsentLanguage.get()];
  const profile = await (language ? api('PATCH /me', { body: { language } }) : api('GET /me', {}));
  if (unsentLanguage.get() === profile.language) unsentLanguage.set(null);
  // An answer that left before the user's own edit must not take it back.
  if (useSession.getState().profile === before) keepProfile(profile);
}

export async function chooseLanguage(language: Language): Promise<void> {
  unsentLanguage.set(language);
  await setLanguage(language);
  if (useSession.getState().token) await syncProfile().catch(() => undefined);
}

export function signOut(): void {
  // The device forgets the token whether or not the server can be told.
  api('POST /auth/sign-out', {}).catch(() => undefined);
  endSession('chosen');
}

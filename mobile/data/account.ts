import type { Profile } from '@dental/core/api/accounts';
import type { Language } from '@dental/core/language';
import { i18n } from '@/i18n';
import { forgetAccountOnDevice } from './account-store';
import { api } from './api';
import { setLanguage } from './language';
import { endSession, useSession } from './session';
import { useApiMutation, type Mutation } from './use-api';

function keepProfile(profile: Profile): void {
  if (useSession.getState().profile?.id === profile.id) useSession.setState({ profile });
}

export function useUpdateProfile(): Mutation<'PATCH /me'> {
  return useApiMutation('PATCH /me', { onSuccess: keepProfile });
}

export function useDeleteAccount(): Mutation<'DELETE /me'> {
  return useApiMutation('DELETE /me', {
    onSuccess: ({ id }) => {
      endSession();
      forgetAccountOnDevice(id);
    },
  });
}

/** Picks up a role granted since, and tells the server which language to write messages in. */
export async function syncProfile(): Promise<void> {
  const language = i18n.language as Language;
  const profile = await api('GET /me', {});
  keepProfile(profile.language === language ? profile : await api('PATCH /me', { body: { language } }));
}

export async function chooseLanguage(language: Language): Promise<void> {
  await setLanguage(language);
  if (useSession.getState().token) await syncProfile().catch(() => undefined);
}

export function signOut(): void {
  // The device forgets the token whether or not the server can be told.
  api('POST /auth/sign-out', {}).catch(() => undefined);
  endSession();
}

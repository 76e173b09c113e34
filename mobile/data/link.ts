import { useLinkingURL } from 'expo-linking';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { api } from './api';
import { isRefusal } from './api-error';
import { useSession } from './session';
import { savedStore } from './store';

/** Saved, since signing up can restart the app: for the code, or to change the language. */
const useLink = savedStore<{ path: string | null }>('link', {
  schema: z.object({ path: z.string().nullable() }),
  initial: { path: null },
});

/** A web address's host, Expo Go's, or the app's own scheme. */
const ORIGIN = /^(https?|exps?):\/\/[^/]+(\/--)?|^[\w+.-]+:/;
const WAYS_IN = /^(sign-in|welcome)?([?#]|$)/;

function pathOf(url: string): string | null {
  const path = url.replace(ORIGIN, '').replace(new RegExp(`^${process.env.EXPO_BASE_URL ?? ''}/*`), '');
  return WAYS_IN.test(path) ? null : `/${path}`;
}

async function rememberIfShutOut(path: string): Promise<void> {
  const hasLapsed = (): Promise<boolean> =>
    api('GET /me', {}).then(
      () => false,
      (error: unknown) => isRefusal(error) && error.status === 401,
    );
  if (!useSession.getState().profile?.name || (await hasLapsed())) useLink.setState({ path });
}

/** Remembers a link that was opened by someone who has yet to sign in, to sign in again, or to give their name. */
export function useRememberLink(isReady: boolean): void {
  const url = useLinkingURL();
  useEffect(() => {
    const path = isReady && url && pathOf(url);
    if (path) void rememberIfShutOut(path);
  }, [isReady, url]);
}

export function useOpenRememberedLink(): void {
  useEffect(() => {
    const { path } = useLink.getState();
    if (!path) return;
    useLink.setState({ path: null });
    router.navigate(path as Href);
  }, []);
}

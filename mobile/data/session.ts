import { profile, type Profile } from '@dental/core/api/accounts';
import { z } from 'zod';
import { create } from 'zustand';
import { savedStore } from './store';

interface Session {
  token: string | null;
  profile: Profile | null;
}

export const useSession = savedStore<Session>('session', {
  schema: z.object({ token: z.string().nullable(), profile: profile.nullable() }),
  initial: { token: null, profile: null },
});

export function useProfile(): Profile | null {
  return useSession((session) => session.profile);
}

/** `lapsed`: the server ended it, as it does when a token expires or a role is withdrawn. */
type Ending = 'chosen' | 'lapsed';

export const useLastEnding = create<Ending | null>(() => null);

export function endSession(ending: Ending): void {
  useLastEnding.setState(ending, true);
  useSession.setState({ token: null, profile: null });
}

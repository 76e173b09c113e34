import type { Profile } from '@dental/core/api/accounts';
import { savedStore } from './store';

interface Session {
  token: string | null;
  profile: Profile | null;
}

export const useSession = savedStore<Session>('session', { token: null, profile: null });

export function useProfile(): Profile | null {
  return useSession((session) => session.profile);
}

export function endSession(): void {
  useSession.setState({ token: null, profile: null });
}

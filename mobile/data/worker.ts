import { isStaff } from '@dental/core/accounts';
import { useSession } from './session';

/** The signed-in account, if it is staff or a manager. */
export function workerId({ profile } = useSession.getState()): string | null {
  return profile && isStaff(profile.role) ? profile.id : null;
}

/** At sign-out, and when the role is withdrawn. */
export function onWorkerLeaving(forget: () => void): void {
  useSession.subscribe((session, before) => {
    if (workerId(before) && workerId(before) !== workerId(session)) forget();
  });
}

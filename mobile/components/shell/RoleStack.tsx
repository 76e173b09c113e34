import type { Role } from '@dental/core/accounts';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useProfile } from '@/data/session';
import { AppStack } from './AppStack';

/** A folder of screens for some roles only. The server checks again on every call. */
export function RoleStack({ roles }: { roles: readonly Role[] }): ReactElement | null {
  const profile = useProfile();
  if (!profile) return null;
  return roles.includes(profile.role) ? <AppStack /> : <Redirect href="/" />;
}

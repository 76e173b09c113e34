import { STAFF_ROLES } from '@dental/core/accounts';
import type { ReactElement } from 'react';
import { RoleStack } from '@/components/shell/RoleStack';

export default function CounterLayout(): ReactElement {
  return <RoleStack roles={STAFF_ROLES} />;
}

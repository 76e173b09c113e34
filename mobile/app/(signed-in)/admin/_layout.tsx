import type { ReactElement } from 'react';
import { RoleStack } from '@/components/shell/RoleStack';

export default function AdminLayout(): ReactElement {
  return <RoleStack roles={['manager']} />;
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useLocale } from '@/i18n/use-locale';

const ENTRIES = [
  { icon: 'briefcase-outline', label: 'admin.kits', href: '/admin/kits' },
  { icon: 'albums-outline', label: 'admin.categories', href: '/admin/categories' },
  { icon: 'swap-vertical-outline', label: 'admin.csv', href: '/admin/csv' },
  { icon: 'pie-chart-outline', label: 'closing.coverage', href: '/counter/coverage' },
  { icon: 'storefront-outline', label: 'branch.title', href: '/admin/branch' },
  { icon: 'people-outline', label: 'team.title', href: '/admin/team' },
] as const;

export function ManagerMenu(): ReactElement {
  const { t } = useLocale();
  return (
    <Panel>
      {ENTRIES.map(({ icon, label, href }) => (
        <MenuRow key={href} icon={icon} label={t(label)} onPress={() => router.push(href)} />
      ))}
    </Panel>
  );
}

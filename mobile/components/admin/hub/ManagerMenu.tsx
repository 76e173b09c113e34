import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/i18n/use-locale';

const ENTRIES = [
  { icon: 'briefcase-outline', label: 'admin.kits', href: '/admin/kits' },
  { icon: 'swap-vertical-outline', label: 'priceList.title', href: '/admin/import' },
  { icon: 'albums-outline', label: 'admin.categories', href: '/admin/categories' },
  { icon: 'pie-chart-outline', label: 'closing.coverage', href: '/counter/coverage' },
  { icon: 'storefront-outline', label: 'branch.title', href: '/admin/branch' },
  { icon: 'people-outline', label: 'team.title', href: '/admin/team' },
] as const;

export function ManagerMenu(): ReactElement {
  const { t } = useLocale();
  return (
    <View className="flex-row flex-wrap gap-2">
      {ENTRIES.map(({ icon, label, href }) => (
        <Button
          key={href}
          compact
          look="outline"
          icon={icon}
          label={t(label)}
          onPress={() => router.push(href)}
          className="max-w-full grow"
        />
      ))}
    </View>
  );
}

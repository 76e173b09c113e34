import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useProfile } from '@/data/session';
import { useLocale } from '@/i18n/use-locale';

const REPORTS = [
  { path: '/counter/pick-list', icon: 'list', title: 'counter.pickList', isForManagers: false },
  { path: '/counter/closing', icon: 'calculator', title: 'closing.title', isForManagers: false },
  { path: '/counter/coverage', icon: 'medkit', title: 'closing.coverage', isForManagers: true },
] as const;

export function ReportLinks({ withLabels }: { withLabels: boolean }): ReactElement {
  const { t } = useLocale();
  const isManager = useProfile()?.role === 'manager';
  return (
    <View className="-me-2 flex-row">
      {REPORTS.filter((report) => isManager || !report.isForManagers).map(({ path, icon, title }) => {
        const link = { icon, label: t(title), onPress: () => router.push(path) };
        return withLabels ? (
          <Button key={path} compact look="link" {...link} />
        ) : (
          <IconButton key={path} {...link} />
        );
      })}
    </View>
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useProfile } from '@/data/session';
import { useLocale } from '@/i18n/use-locale';
import { TakeOut } from './TakeOut';

const REPORTS = [
  { path: '/counter/pick-list', icon: 'list', title: 'counter.pickList', isForManagers: false },
  { path: '/counter/closing', icon: 'calculator', title: 'closing.title', isForManagers: false },
  { path: '/counter/coverage', icon: 'medkit', title: 'closing.coverage', isForManagers: true },
] as const;

export function QueueTools({ withLabels }: { withLabels: boolean }): ReactElement {
  const { t } = useLocale();
  const isManager = useProfile()?.role === 'manager';
  const [isTakingOut, setTakingOut] = useState(false);
  const tools = [
    { icon: 'storefront' as const, label: t('goods.takeOut'), onPress: () => setTakingOut(true) },
    ...REPORTS.filter((report) => isManager || !report.isForManagers).map(({ path, icon, title }) => ({
      icon,
      label: t(title),
      onPress: () => router.push(path),
    })),
  ];
  return (
    <View className="-me-2 flex-row">
      {tools.map((tool) =>
        withLabels ? (
          <Button key={tool.icon} compact look="link" {...tool} />
        ) : (
          <IconButton key={tool.icon} {...tool} />
        ),
      )}
      {isTakingOut && <TakeOut onClose={() => setTakingOut(false)} />}
    </View>
  );
}

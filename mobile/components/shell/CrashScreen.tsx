import { hide } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyPage } from '@/components/ui/states';
import { forgetAnswers } from '@/data/query-client';
import { storesWritten } from '@/data/store';
import { restartApp } from '@/device/restart';
import { useLocale } from '@/i18n/use-locale';

/** The saved answers go, since one of them may be what could not be drawn. The cart and the passes stay. */
async function restart(): Promise<void> {
  await Promise.allSettled([forgetAnswers(), storesWritten()]);
  restartApp();
}

/** Stands in for the whole app after a render error, so it leans on no provider or navigator. */
export function CrashScreen(): ReactElement {
  const { t } = useLocale();
  useEffect(() => hide(), []);
  return (
    <View role="alert" className="flex-1 bg-page">
      <EmptyPage
        icon="alert-circle"
        title={t('common.crashed')}
        message={t('common.crashedHelp')}
        action={{ label: t('common.restart'), onPress: () => void restart() }}
      />
    </View>
  );
}

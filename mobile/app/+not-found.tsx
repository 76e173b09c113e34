import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/states';
import { useLocale } from '@/i18n/use-locale';

export default function NotFoundScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen band={<TitleBand title={t('common.appName')} />}>
      <EmptyState
        icon="compass"
        title={t('common.notFound')}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

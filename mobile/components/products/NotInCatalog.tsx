import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/states';
import { useLocale } from '@/i18n/use-locale';

export function NotInCatalog(): ReactElement {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="search"
      title={t('browse.missing')}
      message={t('browse.missingHint')}
      action={{ label: t('search.title'), onPress: () => router.replace('/search') }}
    />
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollBody } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/states';
import { useLocale } from '@/i18n/use-locale';

interface NoMatchesProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function NoMatches({ isFiltered, onClearFilters }: NoMatchesProps): ReactElement {
  const { t } = useLocale();
  return (
    <ScrollBody>
      {isFiltered ? (
        <EmptyState
          icon="options"
          title={t('search.noMatches')}
          message={t('search.noMatchesFiltered')}
          action={{ label: t('search.clearFilters'), onPress: onClearFilters }}
        />
      ) : (
        <EmptyState
          icon="search"
          title={t('search.noMatches')}
          message={t('search.noMatchesHint')}
          action={{ label: t('search.scanInstead'), icon: 'camera', onPress: () => router.push('/scan') }}
        />
      )}
    </ScrollBody>
  );
}

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

interface ResultsBarProps {
  found: number;
  filterCount: number;
  onFilter: () => void;
}

const FiltersButton = memo(function FiltersButton({ filterCount, onFilter }: Omit<ResultsBarProps, 'found'>) {
  const { t, number } = useLocale();
  return (
    <Button
      compact
      look={filterCount > 0 ? 'primary' : 'outline'}
      icon="options"
      label={filterCount > 0 ? `${t('search.filters')} (${number(filterCount)})` : t('search.filters')}
      onPress={onFilter}
    />
  );
});

/** Hidden, not unmounted, while there is nothing to filter, so that the first results needn't wait for it. */
export function ResultsBar({ found, filterCount, onFilter }: ResultsBarProps): ReactElement {
  const { t } = useLocale();
  const isNeeded = found > 0 || filterCount > 0;
  return (
    <View
      aria-hidden={!isNeeded}
      className={`flex-row items-center gap-gap px-gutter pb-1 pt-2 ${isNeeded ? '' : 'hidden'}`}
    >
      <Text role="status" size="detail" tone="muted" className="flex-1">
        {t('search.results', { count: found })}
      </Text>
      <FiltersButton filterCount={filterCount} onFilter={onFilter} />
    </View>
  );
}

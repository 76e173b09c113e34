import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

// In a browser the count stays for screen readers, which announce a status only if it was there before it changed.
const PUT_AWAY = 'native:hidden web:sr-only web:[&>button]:hidden';

interface ResultsBarProps {
  /** Undefined before a search. */
  found: number | undefined;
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
  const isNeeded = found !== undefined && (found > 0 || filterCount > 0);
  return (
    <View className={isNeeded ? 'flex-row items-center gap-gap px-gutter pb-1 pt-2' : PUT_AWAY}>
      <Text role="status" size="detail" tone="muted" className="flex-1">
        {found !== undefined && t('search.results', { count: found })}
      </Text>
      <FiltersButton filterCount={filterCount} onFilter={onFilter} />
    </View>
  );
}

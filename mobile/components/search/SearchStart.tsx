import type { Catalog } from '@dental/core/catalog/catalog';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CategoryGrid } from '@/components/catalog/CategoryGrid';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollBody } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import { forgetSearch, forgetSearches, useRecentSearches } from '@/data/search';
import { useLocale } from '@/i18n/use-locale';

interface SearchStartProps {
  catalog: Catalog;
  onSearch: (query: string) => void;
}

/** The search screen before anything is typed. */
export const SearchStart = memo(function SearchStart({ catalog, onSearch }: SearchStartProps): ReactElement {
  const { t } = useLocale();
  const recent = useRecentSearches();
  return (
    <ScrollBody>
      {recent.length === 0 ? (
        <Text tone="muted">{t('search.hint')}</Text>
      ) : (
        <View>
          <View className="flex-row items-center justify-between">
            <Heading>{t('search.recent')}</Heading>
            <Button
              compact
              look="link"
              label={t('search.clearRecent')}
              onPress={forgetSearches}
              className="-me-4"
            />
          </View>
          {recent.map((query) => (
            <View key={query} className="flex-row items-center border-b border-band">
              <Tappable
                role="button"
                onPress={() => onSearch(query)}
                className="min-h-touch flex-1 flex-row items-center gap-gap active:opacity-70"
              >
                <Icon name="time-outline" size={20} color="muted" />
                <Text numberOfLines={1} className="flex-1">
                  {query}
                </Text>
              </Tappable>
              <IconButton
                icon="close"
                label={t('common.remove', { name: query })}
                onPress={() => forgetSearch(query)}
                className="-me-3"
              />
            </View>
          ))}
        </View>
      )}
      <CategoryGrid catalog={catalog} />
    </ScrollBody>
  );
});

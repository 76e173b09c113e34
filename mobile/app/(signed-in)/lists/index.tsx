import type { ReactElement } from 'react';
import { SavedListCard } from '@/components/lists/SavedListCard';
import { WithCatalog } from '@/components/products/WithCatalog';
import { SaveCartBar } from '@/components/lists/SaveCartBar';
import { TitleBand } from '@/components/ui/Band';
import { CardList } from '@/components/ui/CardList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded, Loading } from '@/components/ui/states';
import { useLists } from '@/data/lists';
import { useLocale } from '@/i18n/use-locale';

export default function ListsScreen(): ReactElement {
  const { t } = useLocale();
  const query = useLists();
  return (
    <Screen band={<TitleBand back title={t('lists.title')} />} bar={<SaveCartBar />}>
      <WithCatalog>
        {(catalog) => (
          <Loaded query={query}>
            {(lists) => (
              <CardList
                data={lists}
                keyExtractor={(list) => list.id}
                renderItem={({ item }) => <SavedListCard catalog={catalog} list={item} />}
                onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
                ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
                ListEmptyComponent={
                  <EmptyState icon="list" title={t('lists.empty')} message={t('lists.emptyHint')} />
                }
              />
            )}
          </Loaded>
        )}
      </WithCatalog>
    </Screen>
  );
}

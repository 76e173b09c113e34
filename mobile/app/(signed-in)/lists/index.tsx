import type { ReactElement } from 'react';
import { SavedListCard } from '@/components/lists/SavedListCard';
import { WithCatalog } from '@/components/products/WithCatalog';
import { SaveCartButton } from '@/components/lists/SaveCartButton';
import { TitleBand } from '@/components/ui/Band';
import { CardList } from '@/components/ui/CardList';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded, Loading } from '@/components/ui/states';
import { useCartLines } from '@/data/cart';
import { useLists } from '@/data/lists';
import { useLocale } from '@/i18n/use-locale';

export default function ListsScreen(): ReactElement {
  const { t } = useLocale();
  const query = useLists();
  const lines = useCartLines();
  const bar = lines.length > 0 && (
    <BottomBar>
      <SaveCartButton lines={lines} />
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand back title={t('lists.title')} />} bar={bar}>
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

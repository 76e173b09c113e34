import { attentionFirst } from '@dental/core/orders/attention';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ListLineCard } from '@/components/lists/ListLineCard';
import { WithCatalog } from '@/components/products/WithCatalog';
import { listOffers, totalToday } from '@/components/lists/list-offers';
import { ListActions } from '@/components/lists/ListActions';
import { ReorderButton } from '@/components/lists/ReorderButton';
import { ShareLinesButton } from '@/components/lists/ShareLinesButton';
import { TitleBand } from '@/components/ui/Band';
import { LineList } from '@/components/ui/CardList';
import { PanelRow } from '@/components/ui/Panel';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { useCatalog } from '@/data/catalog';
import { useList } from '@/data/lists';
import { useLocale } from '@/i18n/use-locale';

export default function ListScreen(): ReactElement {
  const { t, price } = useLocale();
  const query = useList(useLocalSearchParams<{ id: string }>().id);
  const list = query.data;
  const catalog = useCatalog();
  const offers = list && catalog ? listOffers(catalog, list.lines) : [];

  const actions = list && (
    <>
      <ShareLinesButton title={list.name} lines={list.lines} />
      <ListActions list={list} />
    </>
  );
  const band = <TitleBand back title={list?.name ?? t('lists.title')} actions={actions} />;
  const bar = list && catalog && (
    <BottomBar>
      <PanelRow isTotal label={t('lists.totalToday')} value={price(totalToday(offers))} />
      <ReorderButton catalog={catalog} list={list} />
    </BottomBar>
  );
  return (
    <Screen band={band} bar={bar}>
      <WithCatalog>
        {() => (
          <Loaded query={query}>
            {() => (
              <LineList
                data={attentionFirst(offers, [(offer) => !offer.onSale])}
                keyExtractor={(offer) => String(offer.variantId)}
                renderItem={({ item }) => <ListLineCard offer={item} />}
              />
            )}
          </Loaded>
        )}
      </WithCatalog>
    </Screen>
  );
}

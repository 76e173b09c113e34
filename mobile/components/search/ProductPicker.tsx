import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { variantsOnSale } from '@dental/core/catalog/shelves';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { ProductCard } from '@/components/cards/ProductCard';
import { VariantChooser } from '@/components/catalog/VariantChooser';
import { WithCatalog } from '@/components/catalog/WithCatalog';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/states';
import { useReadyIndex, useSearchResults } from '@/data/search';
import { useLocale } from '@/i18n/use-locale';
import { SearchField } from './SearchField';
import { useTypedQuery } from './use-typed-query';

interface CandidatesProps {
  catalog: Catalog;
  query: string;
  onOpen: (offer: Offer) => void;
}

function Candidates({ catalog, query, onOpen }: CandidatesProps): ReactElement {
  const { t } = useLocale();
  const offers = useSearchResults(catalog, query);
  useReadyIndex(catalog);
  if (offers.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t(query ? 'search.noMatches' : 'search.title')}
        message={t('search.hint')}
      />
    );
  }
  return (
    <CardList
      key={query}
      data={offers}
      renderItem={({ item }) => <ProductCard offer={item} onOpen={onOpen} />}
    />
  );
}

interface ProductPickerProps {
  title: string;
  initialQuery?: string;
  onPick: (offer: Offer) => void;
  onClose: () => void;
}

/** Finds a product by search and then, if it has several, asks for its size. Open for as long as it is rendered. */
export function ProductPicker({ title, initialQuery, onPick, onClose }: ProductPickerProps): ReactElement {
  const { t } = useLocale();
  const typed = useTypedQuery(initialQuery);
  const [chosen, setChosen] = useState<Offer>();
  const back = chosen ? () => setChosen(undefined) : onClose;
  const open = (offer: Offer): void => (variantsOnSale(offer.product).length > 1 ? setChosen : onPick)(offer);

  const band = (
    <TitleBand title={title} back={back}>
      {!chosen && <SearchField typed={typed} />}
    </TitleBand>
  );
  const bar = chosen && (
    <BottomBar>
      <Button label={t('search.choose')} onPress={() => onPick(chosen)} />
    </BottomBar>
  );
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={back}>
      <Screen band={band} bar={bar}>
        <WithCatalog>
          {(catalog) =>
            chosen ? (
              <ScrollBody>
                <VariantChooser catalog={catalog} offer={chosen} onChange={setChosen} />
              </ScrollBody>
            ) : (
              <Candidates catalog={catalog} query={typed.query} onOpen={open} />
            )
          }
        </WithCatalog>
      </Screen>
    </Modal>
  );
}

import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { variantsOnSale } from '@dental/core/catalog/shelves';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { useCardHandler } from '@/components/catalog/use-card-handler';
import { VariantChooser } from '@/components/catalog/VariantChooser';
import { WithCatalog } from '@/components/catalog/WithCatalog';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/states';
import { useLocale } from '@/i18n/use-locale';
import { OfferList } from './OfferList';
import { SearchField } from './SearchField';
import { SearchLayers } from './SearchLayers';
import { useSearchAhead } from './use-search-ahead';
import { useTypedQuery, type TypedQuery } from './use-typed-query';

interface CandidatesProps {
  catalog: Catalog;
  typed: TypedQuery;
  onOpen: (offer: Offer) => void;
}

function Candidates({ catalog, typed, onOpen }: CandidatesProps): ReactElement {
  const { t } = useLocale();
  return (
    <SearchLayers {...useSearchAhead(catalog, typed)}>
      {({ query, offers }, isShown) =>
        offers.length > 0 ? (
          <OfferList offers={offers} isShown={isShown} onOpen={onOpen} />
        ) : (
          <EmptyState
            icon="search"
            title={t(query ? 'search.noMatches' : 'search.title')}
            message={t('search.hint')}
          />
        )
      }
    </SearchLayers>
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
  const open = useCardHandler((offer) =>
    (variantsOnSale(offer.product).length > 1 ? setChosen : onPick)(offer),
  );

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
              <Candidates catalog={catalog} typed={typed} onOpen={open} />
            )
          }
        </WithCatalog>
      </Screen>
    </Modal>
  );
}

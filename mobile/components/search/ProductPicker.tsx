import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { variantsOnSale } from '@dental/core/catalog/shelves';
import { useRef, useState, type ReactElement } from 'react';
import { Modal, View, type TextInput } from 'react-native';
import { useCardHandler } from '@/components/catalog/use-card-handler';
import { VariantChooser } from '@/components/products/VariantChooser';
import { WithCatalog } from '@/components/products/WithCatalog';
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
      {({ query, results }, isShown) =>
        results.length > 0 ? (
          <OfferList results={results} isShown={isShown} onOpen={onOpen} />
        ) : (
          <ScrollBody>
            <EmptyState
              icon="search"
              title={t(query ? 'search.noMatches' : 'search.title')}
              message={t(query ? 'search.noMatchesHint' : 'search.hint')}
            />
          </ScrollBody>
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
  const field = useRef<TextInput>(null);
  const [chosen, setChosen] = useState<Offer>();
  const back = chosen ? () => setChosen(undefined) : onClose;
  const open = useCardHandler((offer) =>
    (variantsOnSale(offer.product).length > 1 ? setChosen : onPick)(offer),
  );

  const band = (
    <TitleBand title={title} back={back}>
      {!chosen && <SearchField ref={field} typed={typed} />}
    </TitleBand>
  );
  const bar = chosen && (
    <BottomBar>
      <Button label={t('search.choose')} onPress={() => onPick(chosen)} />
    </BottomBar>
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // No sooner, or a browser would not learn which control to give the focus back to.
      onShow={() => field.current?.focus()}
      onRequestClose={back}
    >
      <Screen band={band} bar={bar}>
        <WithCatalog>
          {(catalog) => (
            <>
              {/* Stays under the sizes, so that going back finds the list where it was. */}
              <View
                collapsable={false}
                aria-hidden={Boolean(chosen)}
                className={`flex-1 ${chosen ? 'web:invisible' : ''}`}
              >
                <Candidates catalog={catalog} typed={typed} onOpen={open} />
              </View>
              {chosen && (
                <View className="absolute inset-0 bg-page">
                  <ScrollBody>
                    <VariantChooser catalog={catalog} offer={chosen} onChange={setChosen} />
                  </ScrollBody>
                </View>
              )}
            </>
          )}
        </WithCatalog>
      </Screen>
    </Modal>
  );
}

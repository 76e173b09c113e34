import type { Offer } from '@dental/core/catalog/catalog';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { FlatList, Platform } from 'react-native';
import { OfferCard } from '@/components/catalog/OfferCard';
import { KEYBOARD_SCROLLABLE } from '@/components/ui/keyboard-scrollable';
import { Notice } from '@/components/ui/Notice';
import { ROOM_FOR_TOAST } from '@/components/ui/toast';
import type { Found } from '@/data/search';
import { useLocale } from '@/i18n/use-locale';
import { sizes } from '@/theme';

// In a browser this would take the focus from the field at any scroll, even by a wheel.
const KEYBOARD_ON_SCROLL = Platform.OS === 'web' ? 'none' : 'on-drag';
const SPACING = {
  paddingHorizontal: sizes.gutter,
  paddingTop: sizes.gap,
  paddingBottom: ROOM_FOR_TOAST,
  gap: sizes.gap,
};
const CARDS_ON_A_SCREEN = 6;

interface OfferListProps {
  results: Found[];
  isShown: boolean;
  onOpen: (offer: Offer) => void;
  onAdd?: (offer: Offer) => void;
}

// A FlatList, because FlashList draws its first cards while it measures, which no keystroke can interrupt.
const Cards = memo(function Cards({ results, isShown, onOpen, onAdd }: OfferListProps): ReactElement {
  const { t, label } = useLocale();
  const unsoldSize = results[0]?.unsoldSize;
  return (
    <FlatList
      {...KEYBOARD_SCROLLABLE}
      data={isShown ? results : results.slice(0, CARDS_ON_A_SCREEN)}
      keyExtractor={({ offer }) => String(offer.product.id)}
      ListHeaderComponent={
        unsoldSize ? (
          <Notice kind="warning" message={t('search.chooseAnother', { size: label(unsoldSize) })} />
        ) : null
      }
      renderItem={({ item }) => <OfferCard {...item} onOpen={onOpen} onAdd={onAdd} />}
      initialNumToRender={CARDS_ON_A_SCREEN}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_ON_SCROLL}
      contentContainerStyle={SPACING}
    />
  );
});

/** A search's results. Cards past the first screen wait until that screen has been shown. */
export function OfferList(props: OfferListProps): ReactElement {
  return <Cards {...props} isShown={useDeferredValue(props.isShown)} />;
}

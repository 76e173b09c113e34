import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { sizes } from '@/theme';
import { KEYBOARD_SCROLLABLE } from './keyboard-scrollable';
import { ROOM_FOR_TOAST } from './toast';

const PADDING = { padding: sizes.gutter, paddingBottom: ROOM_FOR_TOAST };

const GAP = <View className="h-gap" />;

/** Always the same element, which React then skips when the cards round it change. */
function Gap(): ReactElement {
  return GAP;
}

type CardListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A virtualised list with the gutter round it and the gap between its cards. */
export function CardList<Item>(props: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      {...KEYBOARD_SCROLLABLE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

const LINE_PADDING = { ...PADDING, padding: sizes.gap };

const LINE_GAP = <View className="h-1" />;

function LineGap(): ReactElement {
  return LINE_GAP;
}

/** For `LineCard`s, which stand closer together. */
export function LineList<Item>(props: CardListProps<Item>): ReactElement {
  return <CardList contentContainerStyle={LINE_PADDING} ItemSeparatorComponent={LineGap} {...props} />;
}

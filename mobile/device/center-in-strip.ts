import type { ScrollView, View } from 'react-native';

/** Scrolls a sideways strip so that `item`, a child of its content, is in the middle. */
export function centerInStrip(strip: ScrollView, item: View, stripWidth: number): void {
  // On a phone both the position and the offset count from the left, in Arabic too.
  item.measure((x, _y, width) => strip.scrollTo({ x: Math.max(0, x - (stripWidth - width) / 2) }));
}

import type { ScrollView, View } from 'react-native';

/** A browser's offsets run negative in Arabic, so the strip is moved by a distance rather than to a place. */
export function centerInStrip(strip: ScrollView, item: View, stripWidth: number): void {
  const scroller = strip.getScrollableNode() as HTMLElement;
  const { left, width } = (item as unknown as HTMLElement).getBoundingClientRect();
  scroller.scrollBy({ left: left - scroller.getBoundingClientRect().left - (stripWidth - width) / 2 });
}

import type { Category } from '@dental/core/api/catalog';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { centerInStrip } from '@/device/center-in-strip';
import { sizes } from '@/theme';

interface TabStripProps {
  label: string;
  categories: Category[];
  selectedId: number;
  renderTab: (category: Category, selected: boolean) => ReactElement;
}

/** A sideways row of tabs that keeps the chosen one in view. */
export function TabStrip({ label, categories, selectedId, renderTab }: TabStripProps): ReactElement {
  const strip = useRef<ScrollView>(null);
  const chosen = useRef<View>(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (strip.current && chosen.current && width > 0) centerInStrip(strip.current, chosen.current, width);
  }, [selectedId, width]);

  return (
    <View
      role="tablist"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, gap: sizes.gap / 2 }}
      >
        {categories.map((category) => (
          <View key={category.id} ref={category.id === selectedId ? chosen : undefined} collapsable={false}>
            {renderTab(category, category.id === selectedId)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

import type { Item } from '@dental/core/api/counter';
import { byShelf } from '@dental/core/counter/shelves';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/ui/CardList';
import { Heading, Text } from '@/components/ui/Text';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';
import { itemCode } from './wording';

interface ShelfListProps<Line> {
  lines: Line[];
  renderLine: (line: Line) => ReactElement;
  header: ReactElement;
  footer?: ReactElement;
}

/** Lines in the order of a walk along the shelves, under the shelves' names. */
export function ShelfList<Line extends Item>({
  lines,
  renderLine,
  header,
  footer,
}: ShelfListProps<Line>): ReactElement {
  const { name } = useLocale();
  const catalog = useCatalog();
  const rows = useMemo(
    () =>
      byShelf(catalog, lines).flatMap((shelf) =>
        shelf.lines.map((line, index) => ({ line, shelf: index === 0 ? shelf.category : undefined })),
      ),
    [catalog, lines],
  );
  return (
    <CardList
      data={rows}
      keyExtractor={({ line }) => String(line.variantId)}
      ListHeaderComponent={<View className="gap-gap pb-gap">{header}</View>}
      ListFooterComponent={footer && <View className="gap-gap pt-gutter">{footer}</View>}
      renderItem={({ item: { line, shelf } }) => (
        <View className="gap-1">
          {shelf && (
            <Heading size="detail" bold tone="deep">
              {name(shelf)}
            </Heading>
          )}
          {renderLine(line)}
        </View>
      )}
    />
  );
}

/** What to take and how many, with the size or shade and the SKU large enough to check against the box. */
export function ItemToPick({ item, qty }: { item: Item; qty: number }): ReactElement {
  const { name, label, number } = useLocale();
  return (
    <View className="flex-row items-center gap-gap">
      <View className="flex-1">
        <Text>{name(item)}</Text>
        {item.label ? <Text size="heading">{label(item.label)}</Text> : null}
        <Text size="detail" tone="muted">
          {itemCode(item)}
        </Text>
      </View>
      <View className={`min-w-touch rounded-box px-2 py-1 ${qty > 1 ? 'bg-deep' : 'bg-page'}`}>
        <Text size="title" center tone={qty > 1 ? 'page' : 'deep'}>
          {number(qty)}
        </Text>
      </View>
    </View>
  );
}

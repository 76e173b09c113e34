import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

interface EvenGridProps {
  /** Column counts, most first. The first whose cells are as wide as the ruler is used, or else the last. */
  columns: number[];
  gap: number;
  /** Laid out unseen, to find the width that a cell needs in this language and at the user's text size. */
  ruler: ReactElement;
  children: ReactElement[];
}

/** Cells of one width, in fewer columns where large text or a narrow screen would cut their words. */
export function EvenGrid({ columns, gap, ruler, children }: EvenGridProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const count = columns.find((n) => n * needed + (n - 1) * gap <= width) ?? Math.min(...columns);
  const rows = Array.from({ length: Math.ceil(children.length / count) }, (_, row) =>
    Array.from({ length: count }, (_, column) => children[row * count + column]),
  );
  return (
    // A covered screen measures as nothing in a browser, and keeps its last width.
    <View style={{ gap }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <View aria-hidden className="absolute h-0 w-full overflow-hidden web:invisible">
        <View
          className="absolute"
          onLayout={({ nativeEvent }) => setNeeded(nativeEvent.layout.width || needed)}
        >
          {ruler}
        </View>
      </View>
      {rows.map((cells, row) => (
        <View key={row} className="flex-row" style={{ gap }}>
          {cells.map((cell, column) => (
            <View key={column} className="flex-1">
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

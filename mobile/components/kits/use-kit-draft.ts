import { attentionFirst } from '@dental/core/orders/attention';
import type { Line } from '@dental/core/orders/lines';
import { priceLines, type Priced } from '@dental/core/orders/pricing';
import { inOwnSizes } from '@dental/core/orders/sizes';
import { useState } from 'react';
import { useOwnSizes } from '@/data/cart';
import { useCollected } from '@/data/orders';
import { useStockLevels } from '@/data/stock';
import type { KitProps } from './use-kit';

export type LineEdit = Partial<Line & { isTicked: boolean }>;

export type DraftLine = Priced & {
  /** The variant that the kit itself names, which stays the same whatever size is chosen. */
  key: number;
  isTicked: boolean;
  /** Units that the user took home in earlier orders. */
  collected: number;
};

export interface KitDraft {
  lines: DraftLine[];
  edit(lines: DraftLine[], change: LineEdit): void;
}

/** A kit as the user is adjusting it. Only their edits are held, so prices and stock stay live beneath them. */
export function useKitDraft({ catalog, kit }: KitProps): KitDraft {
  const [edits, setEdits] = useState<Record<number, LineEdit | undefined>>({});
  const collected = new Map(useCollected().data?.collected.map(({ variantId, qty }) => [variantId, qty]));
  const keyed = kit.items.map((item) => ({ ...item, key: item.variantId, isTicked: true }));
  const own = inOwnSizes(catalog, keyed, useOwnSizes());
  const edited = own.map((line) => ({ ...line, ...edits[line.key] }));
  const stock = useStockLevels();
  const lines = priceLines(catalog, edited, stock).lines.map((line) => ({
    ...line,
    collected: collected.get(line.variantId) ?? 0,
  }));
  // Judged on the kit as it came, so that no line moves while it is being adjusted.
  const blocked = new Set(priceLines(catalog, own, stock).blocked.map((line) => line.key));
  return {
    lines: attentionFirst(lines, [
      (line) => blocked.has(line.key),
      (line) => line.product.personalSize,
      (line) => collected.has(line.key),
    ]),
    edit: (changed, change) =>
      setEdits((all) => ({
        ...all,
        ...Object.fromEntries(changed.map(({ key }) => [key, { ...all[key], ...change }])),
      })),
  };
}

import type { FigureEdit } from '@dental/core/admin/figures';
import type { Offer } from '@dental/core/catalog/catalog';
import { useMemo, useState } from 'react';
import type { TextInput } from 'react-native';
import { cellKey } from './use-figure-edits';

type Cell = Pick<FigureEdit, 'variantId' | 'figure'>;

export interface Cursor {
  register(cell: Cell, input: TextInput | null): void;
  move(from: Cell, rows: number): void;
}

/** Moves the focus along a column. The list keeps rows drawn beyond both its edges, so the next one is at hand. */
export function useCursor(rows: Offer[]): Cursor {
  const [inputs] = useState(() => new Map<string, TextInput>());
  return useMemo(
    () => ({
      register: (cell, input) =>
        void (input ? inputs.set(cellKey(cell), input) : inputs.delete(cellKey(cell))),
      move: ({ variantId, figure }, step) => {
        const next = rows[rows.findIndex(({ variant }) => variant.id === variantId) + step];
        if (next) inputs.get(cellKey({ variantId: next.variant.id, figure }))?.focus();
      },
    }),
    [inputs, rows],
  );
}

import { isChange, readFigure, type FigureEdit } from '@dental/core/admin/figures';
import { useCallback, useEffect, useState } from 'react';
import { warnBeforeClosing } from '@/device/closing-warning';

type Cell = Pick<FigureEdit, 'variantId' | 'figure'>;

export interface FigureEdits {
  byCell: Record<string, FigureEdit | undefined>;
  changes: FigureEdit[];
  /** The changes that can't be read. */
  faults: FigureEdit[];
  /** Null puts the stored value back. */
  type: (edit: Omit<FigureEdit, 'typed'> & { typed: string | null }) => void;
  /** Forgets what was saved, unless it has been typed over since. */
  drop: (edits: FigureEdit[]) => void;
  /** Keeps what was typed, now over the value that somebody else left. */
  rebase: (cell: Cell, seen: number) => void;
}

export function cellKey({ variantId, figure }: Cell): string {
  return `${figure} ${variantId}`;
}

/** What has been typed in the table and not yet saved. It outlives a search, which only hides rows. */
export function useFigureEdits(): FigureEdits {
  const [byCell, setByCell] = useState<FigureEdits['byCell']>({});
  const changes = Object.values(byCell).filter((edit): edit is FigureEdit => !!edit && isChange(edit));
  const isChanged = changes.length > 0;
  useEffect(() => (isChanged ? warnBeforeClosing() : undefined), [isChanged]);
  return {
    byCell,
    changes,
    faults: changes.filter((edit) => readFigure(edit) === null),
    type: useCallback(
      ({ typed, ...edit }) =>
        setByCell((old) => ({ ...old, [cellKey(edit)]: typed === null ? undefined : { ...edit, typed } })),
      [],
    ),
    drop: (edits) =>
      setByCell((old) => {
        const dropped = new Set(edits);
        return Object.fromEntries(Object.entries(old).filter(([, edit]) => edit && !dropped.has(edit)));
      }),
    rebase: (cell, seen) =>
      setByCell((old) => {
        const edit = old[cellKey(cell)];
        const rebased = edit && { ...edit, seen, hasMoved: true };
        return { ...old, [cellKey(cell)]: rebased && isChange(rebased) ? rebased : undefined };
      }),
  };
}

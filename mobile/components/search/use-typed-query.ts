import { useCallback, useState } from 'react';

export const DEBOUNCE_MS = 250;

export interface TypedQuery {
  text: string;
  /** When the text's results are due, on the clock of `performance.now`. */
  dueAt: number;
  /** Results wait for a pause in the typing. */
  type: (text: string) => void;
  /** Results are due at once. */
  submit: (text: string) => void;
}

export function useTypedQuery(initial = ''): TypedQuery {
  const [entry, setEntry] = useState({ text: initial, dueAt: 0 });
  return {
    ...entry,
    type: (text) => setEntry({ text, dueAt: performance.now() + DEBOUNCE_MS }),
    submit: useCallback((text) => setEntry({ text, dueAt: 0 }), []),
  };
}

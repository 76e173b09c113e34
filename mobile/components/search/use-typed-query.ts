import { useEffect, useState } from 'react';

export const DEBOUNCE_MS = 250;

export interface TypedQuery {
  /** What the field shows. */
  text: string;
  /** What is searched for: the text, once typing has paused. */
  query: string;
  type: (text: string) => void;
  /** Sets both at once. */
  submit: (text: string) => void;
}

export function useTypedQuery(initial = ''): TypedQuery {
  const [text, setText] = useState(initial);
  const [settled, setSettled] = useState(initial);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function submit(value: string): void {
    setText(value);
    setSettled(value);
  }

  return { text, query: settled.trim(), type: setText, submit };
}

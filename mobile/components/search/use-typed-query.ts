import { useEffect, useRef, useState } from 'react';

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
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  // The pause counts from the keystroke; an effect would start it only after the field had been redrawn.
  function type(value: string): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setSettled(value), DEBOUNCE_MS);
    setText(value);
  }

  function submit(value: string): void {
    clearTimeout(timer.current);
    setText(value);
    setSettled(value);
  }

  return { text, query: settled.trim(), type, submit };
}

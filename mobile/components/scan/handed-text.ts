import { router } from 'expo-router';
import { useEffect, useState } from 'react';

// Too long, and too private, to travel in the address.
let handed: string | undefined;

/** Opens the review of a list that was pasted on another screen. */
export function openPastedList(text: string): void {
  handed = text;
  router.push('/scan');
}

export function useHandedText(): string | undefined {
  const [text] = useState(handed);
  useEffect(() => {
    handed = undefined;
  }, []);
  return text;
}

import type { Offer } from '@dental/core/catalog/catalog';
import { useCallback, useLayoutEffect, useRef } from 'react';

type CardHandler = (offer: Offer) => void;

/** Calls the latest `handler` under one identity, so that a card is redrawn only when its offer changes. */
export function useCardHandler(handler: CardHandler): CardHandler {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((offer) => latest.current(offer), []);
}

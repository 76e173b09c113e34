import { router } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { hideToast } from '@/components/ui/toast';
import { useLookupNow } from '@/data/counter';
import { sizes } from '@/theme';
import type { Arrival, OpenOrder } from '../arrival';

interface Visit {
  id: string;
  arrival: Arrival;
  /** Counts the openings, so that scanning the order that is already open starts its handover afresh. */
  number: number;
}

interface QueueScreenState {
  isWide: boolean;
  /** The order beside the list, in a wide window. */
  visit: Visit | undefined;
  open: OpenOrder;
  close: () => void;
  lookup: { text: string; onChange: (text: string) => void; onEnter: (text: string) => void };
}

/** The queue screen's search text, and the order that it has open. */
export function useQueueScreen(): QueueScreenState {
  const isWide = useWindowDimensions().width >= sizes.wideFrom;
  const [visit, setVisit] = useState<Visit>();
  const [text, setText] = useState('');
  const lookup = useLookupNow();

  const open: OpenOrder = ({ id }, arrival) => {
    hideToast();
    if (arrival === 'pass') setText('');
    if (isWide) setVisit((last) => ({ id, arrival, number: (last?.number ?? 0) + 1 }));
    else router.push({ pathname: '/counter/[id]', params: { id, arrival } });
  };

  /** Enter opens an order only if it is the one sure match. Anything else is left to the results under the field. */
  function onEnter(typed: string): void {
    if (!typed.trim()) return;
    lookup.mutate(typed, {
      onSuccess: ({ isCode, orders: [only, another] }) =>
        only && !another && !only.soundsAlike && open(only, isCode ? 'pass' : 'list'),
    });
  }

  return {
    isWide,
    visit: isWide ? visit : undefined,
    open,
    close: () => setVisit(undefined),
    lookup: { text, onChange: setText, onEnter },
  };
}

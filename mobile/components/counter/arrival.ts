import type { QueueEntry } from '@dental/core/api/counter';

/** How an order was opened. `pass`: by its scanned or typed code, so its customer is probably at the counter. */
export type Arrival = 'list' | 'pass';

export type OpenOrder = (order: QueueEntry, arrival: Arrival) => void;

import { z } from 'zod';
import { accountStore } from './account-store';

const schema = z.object({
  id: z.string(),
  /**
   * `unanswered`: it may or may not have gone through. `lost`: the server has since said that it hasn't come.
   * `closed`: it has made no order, and the user knows.
   */
  state: z.enum(['unanswered', 'lost', 'closed']),
  /** When a request last left that got no answer, and so may still arrive. */
  unansweredAt: z.number().nullable(),
});

export type Attempt = z.output<typeof schema>;

/** The id is kept across retries and restarts until an order comes back, so that none is placed twice. */
export const attempt = accountStore<Attempt | null>('order-attempt', {
  schema: schema.nullable(),
  initial: null,
  migrations: [(earlier: Pick<Attempt, 'id' | 'state'> | null) => earlier && { ...earlier, unansweredAt: 0 }],
});

import { z } from 'zod';
import { amount, catalogId } from './fields';
import { order, orderStatus } from './orders';
import { importProblems } from './price-lists';
import { slot } from './branch';
import { stockLevel } from './stock';

function refusal<Shape extends z.ZodRawShape = Record<never, never>>(
  status: number,
  details = {} as Shape,
): { status: number; details: z.ZodObject<Shape> } {
  return { status, details: z.object(details) };
}

const wait = { retryAfterSeconds: z.int() };
const limit = { limit: z.int() };

/** Any route may answer with these, so no route lists them. */
const GENERAL_REFUSALS = {
  invalid_input: refusal(400, { fields: z.array(z.string()).optional() }),
  unauthorized: refusal(401),
  forbidden: refusal(403),
  not_found: refusal(404),
  id_reused: refusal(409, { order: order.optional().describe('The order that did go through') }),
  too_large: refusal(413),
  app_outdated: refusal(426),
  too_many_calls: refusal(429, wait),
  server_error: refusal(500),
  unavailable: refusal(503, wait),
};

/** Every code that the server can refuse with, its status and its details. A route names its own in `refuses`. */
export const REFUSALS = {
  ...GENERAL_REFUSALS,

  wrong_code: refusal(400),
  channel_unavailable: refusal(400),
  deletion_pending: refusal(409),
  last_manager: refusal(409),
  locked_out: refusal(429, wait),
  too_soon: refusal(429, wait),
  too_many_codes: refusal(429, wait),
  network_busy: refusal(429, wait),
  send_failed: refusal(503),

  slot_full: refusal(409),
  slot_unavailable: refusal(409, { earliest: slot.nullish().describe('The first slot that can be booked') }),

  stock_short: refusal(409, {
    shortages: z.array(z.object({ variantId: catalogId, qty: z.int(), available: z.int() })),
  }),
  discontinued: refusal(409, { variantIds: z.array(catalogId) }),
  price_changed: refusal(409, {
    expectedTotalEgp: amount,
    totalEgp: amount,
    prices: z.array(z.object({ variantId: catalogId, priceEgp: amount })),
  }),
  order_too_large: refusal(409, { limitEgp: amount, phone: z.string() }),
  account_blocked: refusal(409, { phone: z.string() }),
  too_many_open_orders: refusal(409, limit),
  wrong_status: refusal(409, { status: orderStatus }),

  confirmation_required: refusal(409),
  cash_mismatch: refusal(409, { totalEgp: amount }),
  line_changed: refusal(409),
  stock_moved: refusal(409, stockLevel.shape),

  list_exists: refusal(409, { name: z.string().nullable() }),
  too_many_lists: refusal(409, limit),

  bad_image: refusal(400),
  too_many_scans: refusal(429, wait),
  still_reading: refusal(429),

  unknown_photo: refusal(400),
  unreadable_photo: refusal(400),
  sku_taken: refusal(409, { sku: z.string() }),
  category_in_use: refusal(409),
  edited_elsewhere: refusal(409),

  invalid_csv: refusal(400, importProblems.shape),
  unanswered_questions: refusal(409, importProblems.shape),
  preview_outdated: refusal(409),
};

export type RefusalCode = keyof typeof REFUSALS;
type ShapeOf<Code extends RefusalCode> = (typeof REFUSALS)[Code]['details']['shape'];
export type RefusalDetails<Code extends RefusalCode> = keyof ShapeOf<Code> extends never
  ? unknown
  : z.output<(typeof REFUSALS)[Code]['details']>;

/** The body of every 4xx and 5xx answer; `message` is in the caller's language. */
export type RefusalBody<Code extends RefusalCode = RefusalCode> = {
  [C in Code]: { error: C; message: string } & RefusalDetails<C>;
}[Code];

export function refusalsOf(route: { refuses?: readonly RefusalCode[] }): RefusalCode[] {
  return [...(Object.keys(GENERAL_REFUSALS) as RefusalCode[]), ...(route.refuses ?? [])];
}

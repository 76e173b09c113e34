import { z } from 'zod';
import { findSpanFault } from '../branch/hours';
import { cleanTyped } from '../digits';
import { parseAmount, toDecimal } from '../money';
import { date, instant, instantInput, text, time, uuid } from './fields';
import type { RouteTable } from './route';

export const MAX_SLOT_CAPACITY = 10_000;
export const capacity = z.int().min(0).max(MAX_SLOT_CAPACITY);
export const MAX_SPANS = 2;
const spans = z
  .array(z.object({ open: time, close: time }))
  .max(MAX_SPANS)
  .refine((day) => findSpanFault(day) === null);

export const hoursException = z
  .object({ date, lastDate: date.optional().describe('Makes it a range of dates'), spans })
  .refine(({ date, lastDate = date }) => date <= lastDate, { path: ['lastDate'] });

export const branch = z.object({
  nameAr: text(80).min(1),
  nameEn: text(80).min(1),
  addressAr: text(200).min(1),
  addressEn: text(200).min(1),
  phone: text(30)
    .overwrite(cleanTyped)
    .regex(/^(\+?[\d ()-]{5,})?$/),
  slotCapacity: capacity,
  newCustomerLimitEgp: text(30)
    .overwrite((typed) => {
      const piastres = parseAmount(typed);
      return piastres === null ? '' : toDecimal(piastres);
    })
    .min(1)
    .describe('What a customer who has never collected an order may hold in open orders'),
  weeklyHours: z.array(spans).length(7).describe('Sunday first'),
  exceptions: z.array(hoursException).max(400),
});
export type Branch = z.output<typeof branch>;

const currentBranch = branch.extend({
  stamp: z.string().describe('Changes whenever the pickup point does'),
  today: date.describe('In Cairo'),
});
export type CurrentBranch = z.output<typeof currentBranch>;

export const slotTime = z.object({ start: instant, date, time, endTime: time });
export type SlotTime = z.output<typeof slotTime>;

export const slot = slotTime.extend({ capacity: z.int(), booked: z.int(), bookable: z.boolean() });
export type Slot = z.output<typeof slot>;

const slotDay = z.object({
  date,
  closed: z.boolean().describe('The date has no hours of its own; the night before may still give it slots'),
  slots: z.array(slot),
});
export type SlotDay = z.output<typeof slotDay>;

const slotCapacity = z.object({ start: instantInput, capacity: capacity.nullable() });

const strandedSlot = slotTime.extend({
  reason: z.enum(['closed', 'over_capacity']),
  capacity: z.int(),
  booked: z.int(),
  orders: z.array(z.object({ id: uuid, code: z.string(), customerName: z.string() })),
});
export type StrandedSlot = z.output<typeof strandedSlot>;
const stranded = z.object({ slots: z.array(strandedSlot) });

export const branchRoutes = {
  'GET /branch': { summary: 'The pickup point', access: 'user', response: currentBranch },
  'GET /slots': {
    summary: 'Every slot of a Cairo day (today by default), past ones too',
    access: 'user',
    query: z.object({ date: date.optional() }),
    response: slotDay,
  },
  'GET /slots/week': {
    summary: 'The slots of the seven days that can be booked, today first',
    access: 'user',
    response: z.object({ days: z.array(slotDay) }),
  },
  'PUT /admin/slots': {
    summary: "Set one slot's capacity; null restores the branch's default",
    access: 'manager',
    body: slotCapacity.extend({
      seenCapacity: capacity
        .optional()
        .describe('Refuses the change if the slot has another capacity by now'),
    }),
    response: slot,
    refuses: ['slot_unavailable', 'edited_elsewhere'],
  },
  'PUT /admin/branch': {
    summary: 'Change the pickup point; absent fields and all bookings stay as they are',
    access: 'manager',
    body: branch.partial().extend({ stamp: text(100).optional() }),
    response: currentBranch,
    refuses: ['edited_elsewhere'],
  },
  'POST /admin/branch/preview': {
    summary: 'The bookings that a change would newly leave outside the hours or over capacity; saves nothing',
    access: 'manager',
    body: z.object({ branch: branch.partial().optional(), slot: slotCapacity.optional() }),
    response: stranded,
  },
  'GET /admin/branch/stranded': {
    summary: 'Coming bookings that are outside the hours or over capacity',
    access: 'manager',
    response: stranded,
  },
} satisfies RouteTable;

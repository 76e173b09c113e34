import { z } from 'zod';
import { date, instant, instantInput, text, time } from './fields';
import type { RouteTable } from './route';

export const MAX_SLOT_CAPACITY = 10_000;
const capacity = z.int().min(0).max(MAX_SLOT_CAPACITY);
const spans = z.array(z.object({ open: time, close: time })).max(2);

export const branch = z.object({
  nameAr: text(80).min(1),
  nameEn: text(80).min(1),
  addressAr: text(200).min(1),
  addressEn: text(200).min(1),
  phone: text(30),
  slotCapacity: capacity,
  weeklyHours: z.array(spans).length(7).describe('Sunday first'),
  exceptions: z.array(z.object({ date, spans })).max(400),
});
export type Branch = z.output<typeof branch>;

export const slotTime = z.object({ start: instant, date, time, endTime: time });
export type SlotTime = z.output<typeof slotTime>;

export const slot = slotTime.extend({ capacity: z.int(), booked: z.int(), bookable: z.boolean() });
export type Slot = z.output<typeof slot>;

const slotDay = z.object({ date, slots: z.array(slot) });
export type SlotDay = z.output<typeof slotDay>;

export const branchRoutes = {
  'GET /branch': { summary: 'The pickup point', access: 'user', response: branch },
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
    body: z.object({ start: instantInput, capacity: capacity.nullable() }),
    response: slot,
  },
} satisfies RouteTable;

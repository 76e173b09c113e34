import type { SlotDay } from '@dental/core/api/branch';
import { bookingDates } from '@dental/core/branch/slots';
import { cairoDate } from '@dental/core/cairo';
import type { Context } from '../context';
import { found } from '../http/refusal';
import type { Router } from '../http/router';
import { setSlotCapacity } from './bookings';
import { readBranch, viewBranch } from './details';
import { readSlotDays, readSlotFacts, toSlotDays } from './slots';
import { findNewlyStranded, findStranded } from './stranded';

export function serveBranch(route: Router, { db, clock }: Context): void {
  route('GET /branch', async () => viewBranch(await readBranch(db), clock()));

  route('GET /slots', async ({ query }) => {
    const [day] = await readSlotDays(db, await readBranch(db), [query.date ?? cairoDate(clock())], clock());
    return found(day);
  });

  // Every phone on the pickup screen polls this, and all get the same answer until one of its facts changes.
  let week: { facts: string; days: SlotDay[] } | undefined;
  route('GET /slots/week', async () => {
    const now = clock();
    const read = await readSlotFacts(db, await readBranch(db), bookingDates(now), now);
    const facts = JSON.stringify(read);
    if (week?.facts !== facts) week = { facts, days: toSlotDays(read) };
    return { days: week.days };
  });

  route('PUT /admin/slots', ({ commit, body }) =>
    commit(async (current) => {
      const branch = await readBranch(current.tx);
      await setSlotCapacity(current, branch, body);
      const [day] = await readSlotDays(current.tx, branch, [cairoDate(body.start)], current.now);
      return found(day?.slots.find((slot) => Date.parse(slot.start) === body.start));
    }),
  );

  route('POST /admin/branch/preview', async ({ body }) => ({
    slots: await findNewlyStranded(db, clock(), body),
  }));

  route('GET /admin/branch/stranded', async () => ({ slots: await findStranded(db, clock()) }));
}

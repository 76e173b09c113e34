import { bookingDates, isSlotStart } from '@dental/core/branch/slots';
import { cairoDate } from '@dental/core/cairo';
import { change, type Context } from '../context';
import { found } from '../http/refusal';
import type { Router } from '../http/router';
import { readBranch, updateBranch } from './details';
import { slotRefusal } from './refusals';
import { readSlotDays } from './slots';
import { findNewlyStranded, findStranded } from './stranded';

export function serveBranch(route: Router, { db, clock }: Context): void {
  route('GET /branch', () => readBranch(db));

  route('GET /slots', async ({ query }) => {
    const [day] = await readSlotDays(db, await readBranch(db), [query.date ?? cairoDate(clock())], clock());
    return found(day);
  });

  route('GET /slots/week', async () => {
    const now = clock();
    return { days: await readSlotDays(db, await readBranch(db), bookingDates(now), now) };
  });

  route('PUT /admin/slots', async ({ body: { start, capacity } }) => {
    const branch = await readBranch(db);
    if (!isSlotStart(branch, start)) throw slotRefusal('slot_unavailable');
    await db
      .insertInto('slots')
      .values({ start, capacity, booked: 0 })
      .onConflict((conflict) => conflict.column('start').doUpdateSet({ capacity }))
      .execute();
    const [day] = await readSlotDays(db, branch, [cairoDate(start)], clock());
    return found(day?.slots.find((slot) => Date.parse(slot.start) === start));
  });

  route('PUT /admin/branch', ({ body, user }) =>
    change({ db, clock }, user.id, (current) => updateBranch(current, body)),
  );

  route('POST /admin/branch/preview', async ({ body }) => ({
    slots: await findNewlyStranded(db, clock(), body),
  }));

  route('GET /admin/branch/stranded', async () => ({ slots: await findStranded(db, clock()) }));
}

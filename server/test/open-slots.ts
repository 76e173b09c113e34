import { MAX_SLOT_CAPACITY } from '@dental/core/api/branch';
import type { Client } from './client';

/** The starts of the slots two days ahead, each with room for any number of orders that a test places. */
export async function openSlots(manager: Client): Promise<string[]> {
  const { days } = await manager.call('GET /slots/week');
  const starts = days[2]?.slots.map((slot) => slot.start) ?? [];
  for (const start of starts)
    await manager.call('PUT /admin/slots', { body: { start, capacity: MAX_SLOT_CAPACITY } });
  return starts;
}

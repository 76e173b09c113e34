import type { Branch, Slot, StrandedSlot } from '@dental/core/api/branch';
import { rebaseEdit, type Collision } from '@dental/core/branch/edits';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from './api';
import { isRefusal } from './api-error';
import { useBranch } from './branch';
import { refresh, remember } from './use-api';

/** `slot` is as the manager saw it, and a null `capacity` gives it the usual one. */
export type BranchChange = { branch: Partial<Branch> } | { slot: Slot; capacity: number | null };

/** What the manager must agree to before a change is saved. */
export type Warning = { collisions: Collision[] } | { stranded: StrandedSlot[] };
type Confirm = (warning: Warning) => Promise<boolean>;

async function isAgreed(
  confirm: Confirm,
  collisions: Collision[],
  stranded: StrandedSlot[],
): Promise<boolean> {
  if (collisions.length > 0 && !(await confirm({ collisions }))) return false;
  return stranded.length === 0 || confirm({ stranded });
}

async function saveBranch(seen: Branch, wanted: Partial<Branch>, confirm: Confirm): Promise<boolean> {
  const latest = await api('GET /branch', {});
  remember('GET /branch', {}, latest);
  const { edit, collisions } = rebaseEdit(seen, wanted, latest);
  const { slots } = await api('POST /admin/branch/preview', { body: { branch: edit } });
  if (!(await isAgreed(confirm, collisions, slots))) return false;
  try {
    remember('GET /branch', {}, await api('PUT /admin/branch', { body: { ...edit, stamp: latest.stamp } }));
    return true;
  } catch (error) {
    if (!isRefusal(error, 'edited_elsewhere')) throw error;
    return saveBranch(latest, edit, confirm);
  }
}

async function saveSlot(seen: Slot, capacity: number | null, confirm: Confirm): Promise<boolean> {
  const body = { start: seen.start, capacity };
  const [day, { slots }] = await Promise.all([
    api('GET /slots', { query: { date: seen.date } }),
    api('POST /admin/branch/preview', { body: { slot: body } }),
  ]);
  const latest = day.slots.find(({ start }) => start === seen.start) ?? seen;
  const collisions: Collision[] = [seen.capacity, capacity].includes(latest.capacity)
    ? []
    : [{ theirs: { field: 'slotCapacity', value: latest.capacity } }];
  if (!(await isAgreed(confirm, collisions, slots))) return false;
  try {
    await api('PUT /admin/slots', { body: { ...body, seenCapacity: latest.capacity } });
    return true;
  } catch (error) {
    if (!isRefusal(error, 'edited_elsewhere')) throw error;
    return saveSlot(latest, capacity, confirm);
  }
}

/** Saves a change to the pickup point as it was when the form opened. Its result is whether it saved. */
export function useBranchChange(confirm: Confirm): UseMutationResult<boolean, Error, BranchChange> {
  const [seen] = useState(useBranch().data);
  return useMutation({
    mutationFn: async (change) =>
      'slot' in change
        ? saveSlot(change.slot, change.capacity, confirm)
        : saveBranch(seen ?? (await api('GET /branch', {})), change.branch, confirm),
    onSettled: () => refresh('GET /slots/week', 'GET /admin/branch/stranded'),
  });
}

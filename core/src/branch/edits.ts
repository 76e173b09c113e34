import { branch as branchSchema, type Branch } from '../api/branch';
import { datesKey, type HoursException, type OpeningSpan } from './hours';

const FIELDS = branchSchema.omit({ weeklyHours: true, exceptions: true }).keyof().options;

/** The smallest piece of the pickup point that a manager edits. Edits of different parts don't collide. */
export type BranchPart =
  | { field: (typeof FIELDS)[number]; value: string | number }
  | { weekday: number; spans: OpeningSpan[] }
  | { exception: HoursException };

/** A part that a colleague has changed in another way. `theirs` is absent where they removed it. */
export interface Collision {
  theirs?: BranchPart;
}

function partsOf(branch: Branch): Map<string, BranchPart> {
  return new Map<string, BranchPart>([
    ...FIELDS.map((field) => [field, { field, value: branch[field] }] as const),
    ...branch.weeklyHours.map((spans, weekday) => [`weekday ${weekday}`, { weekday, spans }] as const),
    ...branch.exceptions.map((exception) => [datesKey(exception), { exception }] as const),
  ]);
}

function branchOf(parts: BranchPart[]): Partial<Branch> {
  return {
    ...Object.fromEntries(parts.flatMap((part) => ('field' in part ? [[part.field, part.value]] : []))),
    weeklyHours: parts.flatMap((part) => ('weekday' in part ? [part.spans] : [])),
    exceptions: parts.flatMap((part) => ('exception' in part ? part.exception : [])),
  };
}

function isSame(a: BranchPart | undefined, b: BranchPart | undefined): boolean {
  const contents = (part: BranchPart | undefined): string =>
    JSON.stringify(part && 'exception' in part ? part.exception.spans : part);
  return contents(a) === contents(b);
}

/** Makes an edit of the pickup point as it was `seen` on top of the `latest`, so that colleagues' changes stand. */
export function rebaseEdit(
  seen: Branch,
  edit: Partial<Branch>,
  latest: Branch,
): { edit: Partial<Branch>; collisions: Collision[] } {
  const [before, mine, merged] = [partsOf(seen), partsOf({ ...seen, ...edit }), partsOf(latest)];
  const collisions: Collision[] = [];
  for (const key of new Set([...before.keys(), ...mine.keys()])) {
    const [part, theirs] = [mine.get(key), merged.get(key)];
    if (isSame(part, before.get(key)) || isSame(part, theirs)) continue;
    if (!isSame(theirs, before.get(key))) collisions.push({ theirs });
    if (part) merged.set(key, part);
    else merged.delete(key);
  }
  return { edit: branchOf([...merged.values()]), collisions };
}

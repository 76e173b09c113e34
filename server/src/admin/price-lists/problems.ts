import type { ImportProblems } from '@dental/core/api/price-lists';
import type { Language } from '@dental/core/language';
import { PROBLEM_WORDINGS } from './problem-wordings';
import { fillIn, placeIn, type Place } from './wording';

export const MOST_LISTED = 50;

export interface Problem extends Partial<Place> {
  kind: keyof typeof PROBLEM_WORDINGS;
  column?: string;
  value?: string;
  limit?: number;
  /** Another row's number, or another SKU. */
  other?: number | string;
}

/** Everything that is wrong with a file, so that one round of mending is enough. */
export interface Faults {
  count: number;
  first: Problem[];
}

/** A problem that leaves nothing to read. */
export class UnreadableList extends Error {
  constructor(readonly problem: Problem) {
    super(problem.kind);
  }
}

export function faultsOf(problems: Problem[]): Faults {
  const inOrder = problems.toSorted(
    (a, b) => (a.sheet ?? '').localeCompare(b.sheet ?? '') || (a.row ?? 0) - (b.row ?? 0),
  );
  return { count: problems.length, first: inOrder.slice(0, MOST_LISTED) };
}

export function describeFaults({ count, first }: Faults, language: Language): ImportProblems {
  const problems = first.map((problem) => ({
    row: problem.row,
    column: problem.column,
    message: placeIn(problem, language) + fillIn(PROBLEM_WORDINGS[problem.kind], problem, language),
  }));
  return { problemCount: count, problems };
}

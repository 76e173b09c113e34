import {
  OPTIONAL_QUESTION,
  questionSort,
  type EntryGroup,
  type EntrySort,
  type ImportDecisions,
  type QuestionSort,
} from '../api/price-lists';

export function isQuestion(sort: EntrySort): sort is QuestionSort {
  return questionSort.safeParse(sort).success;
}

/** Undefined while the entry still waits for one. */
export function answerTo(
  { answers }: ImportDecisions,
  sort: QuestionSort,
  entryId: string,
): boolean | undefined {
  const given = answers?.[sort];
  return given?.each?.[entryId] ?? given?.all ?? (sort === OPTIONAL_QUESTION ? false : undefined);
}

/** How many of a preview's entries must be answered before it can be saved. */
export function countUnanswered(groups: EntryGroup[], { answers }: ImportDecisions): number {
  return groups.reduce((sum, { sort, count }) => {
    if (!isQuestion(sort) || sort === OPTIONAL_QUESTION || answers?.[sort]?.all !== undefined) return sum;
    return sum + count - Object.keys(answers?.[sort]?.each ?? {}).length;
  }, 0);
}

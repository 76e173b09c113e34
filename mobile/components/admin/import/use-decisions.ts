import type { ImportDecisions, QuestionSort } from '@dental/core/api/price-lists';
import { useState } from 'react';

export interface Decisions {
  made: ImportDecisions;
  isStarted: boolean;
  answer(sort: QuestionSort, entryId: string, isYes: boolean): void;
  answerAll(sort: QuestionSort, isYes: boolean): void;
  mend(entryId: string, kindCode: string): void;
  forgetAnswers(): void;
  forgetAll(): void;
}

/** The answers and mended kinds of one preview. They stay on the device until it is saved. */
export function useDecisions(): Decisions {
  const [made, setMade] = useState<ImportDecisions>({});
  return {
    made,
    isStarted: Object.keys(made).length > 0,
    answer: (sort, entryId, isYes) =>
      setMade((old) => {
        const given = old.answers?.[sort];
        const each = { ...given?.each, [entryId]: isYes };
        return { ...old, answers: { ...old.answers, [sort]: { ...given, each } } };
      }),
    answerAll: (sort, all) => setMade((old) => ({ ...old, answers: { ...old.answers, [sort]: { all } } })),
    mend: (entryId, code) => setMade((old) => ({ ...old, kinds: { ...old.kinds, [entryId]: code } })),
    forgetAnswers: () => setMade(({ answers: _answers, ...rest }) => rest),
    forgetAll: () => setMade({}),
  };
}

import type { Language } from '@dental/core/language';
import { defineRefusals, type Refusal } from '../../http/refusal';
import { describeFaults, type Faults } from './problems';
import { entryIn } from './report';
import type { Ready } from './study';
import { placeIn } from './wording';

const NOTHING_IMPORTED = {
  en: 'Nothing was imported. {firstProblem}',
  ar: 'لم يتم استيراد أي شيء. {firstProblem}',
};

export const importRefusal = defineRefusals({
  invalid_csv: NOTHING_IMPORTED,
  unanswered_questions: NOTHING_IMPORTED,
  preview_outdated: {
    en: 'Nothing was imported, because the catalog has changed meanwhile. Look at the new preview.',
    ar: 'لم يتم استيراد أي شيء لأن الكتالوج تغيّر في هذه الأثناء. راجع المعاينة الجديدة.',
  },
});

export function refuseFaults(faults: Faults, language: Language): Refusal {
  const described = describeFaults(faults, language);
  return importRefusal('invalid_csv', { ...described, firstProblem: described.problems[0]?.message });
}

export function refuseUnanswered({ count, first }: Ready['unanswered'], language: Language): Refusal {
  const problems = first.map((entry) => ({
    row: entry.row,
    column: entry.change?.column,
    message:
      placeIn({ ...entry, column: entry.change?.column }, language) + (entryIn(entry, language).note ?? ''),
  }));
  return importRefusal('unanswered_questions', {
    problemCount: count,
    problems,
    firstProblem: problems[0]?.message,
  });
}

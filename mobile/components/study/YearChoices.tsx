import { STUDY_YEARS } from '@dental/core/accounts';
import type { ReactElement } from 'react';
import { Choice, Choices } from '@/components/ui/Choice';
import { Labelled } from '@/components/ui/Field';
import { studyYearName } from '@/i18n/study-year';
import { useLocale } from '@/i18n/use-locale';

interface YearChoicesProps {
  selected: number | null;
  error: string | false;
  onSelect: (year: number) => void;
}

export function YearChoices({ selected, error, onSelect }: YearChoicesProps): ReactElement {
  const locale = useLocale();
  const label = locale.t('account.studyYear');
  return (
    <Labelled label={label} error={error}>
      <Choices label={label}>
        {STUDY_YEARS.map((year) => (
          <Choice
            key={year}
            label={studyYearName(locale, year)}
            selected={year === selected}
            onPress={() => onSelect(year)}
            className="grow basis-[30%]"
          />
        ))}
      </Choices>
    </Labelled>
  );
}

import type { Branch } from '@dental/core/api/branch';
import { parseSpans } from '@dental/core/branch/typed-spans';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { Labelled } from '@/components/ui/Field';
import { useLocale } from '@/i18n/use-locale';
import { ChangeSheet } from './ChangeSheet';
import { WEEK } from './describe-hours';
import { SpanFields, toTypedSpans } from './SpanFields';

interface WeekdaySheetProps {
  branch: Branch;
  weekday: number;
  onClose: () => void;
}

export function WeekdaySheet({ branch, weekday, onClose }: WeekdaySheetProps): ReactElement {
  const locale = useLocale();
  const [typed, setTyped] = useState(toTypedSpans(locale, branch.weeklyHours[weekday] ?? []));
  const [days, setDays] = useState([weekday]);
  const spans = parseSpans(typed);
  const change =
    typeof spans === 'string'
      ? null
      : { branch: { weeklyHours: branch.weeklyHours.map((old, day) => (days.includes(day) ? spans : old)) } };
  return (
    <ChangeSheet
      typed={[typed, days]}
      title={locale.t('branch.hoursOf', { day: locale.weekday(weekday) })}
      change={change}
      onClose={onClose}
    >
      {(showsFaults) => (
        <>
          <SpanFields typed={typed} onChange={setTyped} showsFaults={showsFaults} />
          <Labelled label={locale.t('branch.alsoOn')}>
            <View className="flex-row flex-wrap">
              {WEEK.filter((day) => day !== weekday).map((day) => (
                <Checkbox
                  key={day}
                  className="w-1/3"
                  label={locale.weekday(day)}
                  checked={days.includes(day)}
                  onChange={(isOn) => setDays(isOn ? [...days, day] : days.filter((other) => other !== day))}
                />
              ))}
            </View>
          </Labelled>
        </>
      )}
    </ChangeSheet>
  );
}

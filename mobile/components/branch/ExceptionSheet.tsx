import type { Branch } from '@dental/core/api/branch';
import { datesKey, type HoursException } from '@dental/core/branch/hours';
import { parseSpans } from '@dental/core/branch/typed-spans';
import { parseDate } from '@dental/core/branch/typed-times';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { useLocale } from '@/i18n/use-locale';
import { ChangeSheet } from './ChangeSheet';
import { describeDate } from './describe-hours';
import { SpanFields, toTypedSpans } from './SpanFields';

interface ExceptionSheetProps {
  branch: Branch;
  today: string;
  /** Absent for a new one. */
  exception?: HoursException;
  onClose: () => void;
}

export function ExceptionSheet({ branch, today, exception, onClose }: ExceptionSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const toTyped = (date = ''): string => locale.number(date.split('-').reverse().join('/'));
  const [first, setFirst] = useState(toTyped(exception?.date));
  const [last, setLast] = useState(toTyped(exception?.lastDate));
  const [typed, setTyped] = useState(toTypedSpans(locale, exception?.spans ?? []));

  const date = parseDate(first, today);
  const lastDate = last.trim() ? parseDate(last, date ?? today) : date;
  const spans = parseSpans(typed);
  const datesFault =
    date && lastDate && (lastDate < date ? t('branch.endsEarly') : lastDate < today && t('branch.inThePast'));
  const edited =
    date && lastDate && !datesFault && typeof spans !== 'string'
      ? { date, spans, ...(lastDate > date && { lastDate }) }
      : null;
  const without = (...dropped: (HoursException | undefined)[]): HoursException[] =>
    branch.exceptions.filter((other) => !dropped.some((one) => one && datesKey(one) === datesKey(other)));

  return (
    <ChangeSheet
      typed={[first, last, typed]}
      title={t('branch.exception')}
      change={edited && { branch: { exceptions: [...without(exception, edited), edited] } }}
      removal={
        exception && {
          label: t('branch.removeException'),
          change: { branch: { exceptions: without(exception) } },
        }
      }
      onClose={onClose}
    >
      {(showsFaults) => (
        <>
          <View className="flex-row gap-2">
            <Field
              className="flex-1"
              label={t('branch.firstDate')}
              value={first}
              onChangeText={setFirst}
              leftToRight
              maxLength={20}
              hint={date ? describeDate(locale, date) : t('branch.dateForm')}
              error={showsFaults && !date && t('branch.notADate')}
            />
            <Field
              className="flex-1"
              label={t('branch.lastDate')}
              value={last}
              onChangeText={setLast}
              leftToRight
              maxLength={20}
              hint={last && lastDate ? describeDate(locale, lastDate) : t('branch.oneDay')}
              error={showsFaults && (last && !lastDate ? t('branch.notADate') : datesFault)}
            />
          </View>
          <SpanFields typed={typed} onChange={setTyped} showsFaults={showsFaults} />
        </>
      )}
    </ChangeSheet>
  );
}

import type { Branch } from '@dental/core/api/branch';
import { datesKey, lastDateOf, type HoursException } from '@dental/core/branch/hours';
import { addDays } from '@dental/core/calendar';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { describeDates, describeSpans, WEEK } from './describe-hours';
import { ExceptionSheet } from './ExceptionSheet';
import { SettingRow } from './SettingRow';
import { WeekdaySheet } from './WeekdaySheet';

export function HoursTab({ branch, today }: { branch: Branch; today: string }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [weekday, setWeekday] = useState<number>();
  const [edited, setEdited] = useState<{ exception?: HoursException }>();
  // Yesterday's hours still count, since they may run past midnight.
  const coming = branch.exceptions
    .filter((exception) => lastDateOf(exception) >= addDays(today, -1))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  return (
    <>
      <Panel title={t('branch.weeklyHours')}>
        {WEEK.map((day) => (
          <SettingRow
            key={day}
            label={locale.weekday(day)}
            value={describeSpans(locale, branch.weeklyHours[day] ?? [])}
            onPress={() => setWeekday(day)}
          />
        ))}
      </Panel>
      <Panel title={t('branch.exceptions')}>
        <Text size="detail" tone="muted">
          {t('branch.exceptionsHelp')}
        </Text>
        {coming.map((exception) => (
          <SettingRow
            key={datesKey(exception)}
            label={describeDates(locale, exception)}
            value={describeSpans(locale, exception.spans)}
            onPress={() => setEdited({ exception })}
          />
        ))}
        <Button
          compact
          look="outline"
          icon="add"
          label={t('branch.addException')}
          onPress={() => setEdited({})}
        />
      </Panel>
      {weekday !== undefined && (
        <WeekdaySheet branch={branch} weekday={weekday} onClose={() => setWeekday(undefined)} />
      )}
      {edited && (
        <ExceptionSheet branch={branch} today={today} {...edited} onClose={() => setEdited(undefined)} />
      )}
    </>
  );
}

import { addDays } from '@dental/core/calendar';
import { useState, type ReactElement } from 'react';
import { closingPaper } from '@/components/counter/reports/closing-paper';
import { DayStepper } from '@/components/counter/reports/DayStepper';
import { PaperView } from '@/components/counter/reports/PaperView';
import { PrintButton } from '@/components/counter/reports/PrintButton';
import { TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { useClosingSheet } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';

export default function ClosingScreen(): ReactElement {
  const locale = useLocale();
  const [chosen, setChosen] = useState<string>();
  const query = useClosingSheet(chosen);
  const sheet = query.data;
  const date = chosen ?? sheet?.date;
  return (
    <Screen
      band={
        <TitleBand
          back
          title={locale.t('closing.title')}
          actions={
            sheet && (
              <PrintButton label={locale.t('counter.print')} papers={() => [closingPaper(locale, sheet)]} />
            )
          }
        >
          {date && (
            <DayStepper
              date={date}
              before={addDays(date, -1)}
              after={date === sheet?.today ? undefined : addDays(date, 1)}
              onChange={setChosen}
            />
          )}
        </TitleBand>
      }
    >
      <Loaded query={query}>{(loaded) => <PaperView paper={closingPaper(locale, loaded)} />}</Loaded>
    </Screen>
  );
}

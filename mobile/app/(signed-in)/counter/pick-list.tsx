import { useState, type ReactElement } from 'react';
import { DayStepper } from '@/components/counter/reports/DayStepper';
import { pickListPaper } from '@/components/counter/reports/packing-slip';
import { PickListView } from '@/components/counter/reports/PickListView';
import { PrintButton } from '@/components/counter/reports/PrintButton';
import { StartAllBar } from '@/components/counter/reports/StartAllBar';
import { TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { usePickList } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';

export default function PickListScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [chosen, setChosen] = useState<{ date?: string; slotStart?: string }>({});
  const query = usePickList(chosen);
  const list = query.data;
  const dates = list?.slots.map(({ slot }) => slot.date) ?? [];
  const slot = list?.slots.find((counted) => counted.slot.start === chosen.slotStart)?.slot;
  // The last choice's list stays in view while the next one loads, but must not be printed or started.
  const current = query.isPlaceholderData || !list?.orderCount ? undefined : list;
  return (
    <Screen
      band={
        <TitleBand
          back
          title={t('counter.pickList')}
          actions={
            current && (
              <PrintButton
                label={t('counter.print')}
                papers={(catalog) => [pickListPaper(locale, catalog, current, slot)]}
              />
            )
          }
        >
          {list && (
            <DayStepper
              date={list.date}
              before={dates.filter((date) => date < list.date).pop()}
              after={dates.find((date) => date > list.date)}
              onChange={(date) => setChosen({ date })}
            />
          )}
        </TitleBand>
      }
      bar={current && <StartAllBar list={current} slotStart={chosen.slotStart} />}
    >
      <Loaded query={query}>
        {(loaded) => (
          <PickListView
            list={loaded}
            slotStart={chosen.slotStart}
            onChooseSlot={(slotStart) => setChosen({ date: loaded.date, slotStart })}
          />
        )}
      </Loaded>
    </Screen>
  );
}

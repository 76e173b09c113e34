import { useState, type ReactElement } from 'react';
import { CapacityTab } from '@/components/branch/CapacityTab';
import { DetailsCard } from '@/components/branch/DetailsCard';
import { HoursTab } from '@/components/branch/HoursTab';
import { StrandedPanel } from '@/components/branch/StrandedPanel';
import { TitleBand } from '@/components/ui/Band';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useBranch, useSlotWeek } from '@/data/branch';
import { useLocale } from '@/i18n/use-locale';

const TABS = ['hours', 'capacity'] as const;

export default function BranchScreen(): ReactElement {
  const { t } = useLocale();
  const [tab, setTab] = useState<(typeof TABS)[number]>('hours');
  const week = useSlotWeek();
  return (
    <Screen band={<TitleBand back title={t('branch.title')} />}>
      <Loaded query={useBranch()}>
        {(branch) => (
          <ScrollBody>
            <DetailsCard branch={branch} />
            <StrandedPanel />
            <UnderlineTabs
              tabs={TABS.map((value) => ({ value, label: t(`branch.${value}`) }))}
              selected={tab}
              onSelect={setTab}
            />
            <Loaded query={week}>
              {({ days }) =>
                tab === 'hours' ? (
                  days[0] && <HoursTab branch={branch} today={days[0].date} />
                ) : (
                  <CapacityTab branch={branch} days={days} />
                )
              }
            </Loaded>
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}

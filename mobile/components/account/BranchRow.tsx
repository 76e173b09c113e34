import type { Branch } from '@dental/core/api/branch';
import { leftToRight } from '@dental/core/language';
import { useState, type ReactElement } from 'react';
import { describeSpans, WEEK } from '@/components/branch/describe-hours';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel, PanelRow } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { useBranch } from '@/data/branch';
import { useLocale } from '@/i18n/use-locale';

function BranchFacts({ branch }: { branch: Branch }): ReactElement {
  const locale = useLocale();
  const { t, name, pick, weekday } = locale;
  return (
    <>
      <Panel title={name(branch)}>
        <Text selectable>{pick(branch.addressAr, branch.addressEn)}</Text>
        {branch.phone ? <Text selectable>{leftToRight(branch.phone)}</Text> : null}
      </Panel>
      <Panel>
        {WEEK.map((day) => (
          <PanelRow
            key={day}
            label={weekday(day)}
            value={describeSpans(locale, branch.weeklyHours[day] ?? [])}
          />
        ))}
      </Panel>
      <Text size="detail" tone="muted">
        {t('profile.specialHours')}
      </Text>
    </>
  );
}

export function BranchRow(): ReactElement {
  const { t } = useLocale();
  const query = useBranch();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <MenuRow icon="storefront-outline" label={t('profile.branch')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('profile.branch')} onClose={() => setOpen(false)}>
          <Loaded query={query}>{(branch) => <BranchFacts branch={branch} />}</Loaded>
        </Sheet>
      )}
    </>
  );
}

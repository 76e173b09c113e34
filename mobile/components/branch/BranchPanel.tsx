import { spansOn } from '@dental/core/branch/hours';
import { leftToRight } from '@dental/core/language';
import { hoursInRuns } from '@dental/core/orders/pickup';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeSpans } from './describe-hours';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelRow } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useBranch, useFollowedBranch, useToday } from '@/data/branch';
import { useLocale } from '@/i18n/use-locale';

function Fact({ icon, lines }: { icon: IconName; lines: string[] }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={20} />
      <Text size="detail" tone="muted" className="flex-1">
        {lines.join('\n')}
      </Text>
    </View>
  );
}

/** The hours that apply over the next seven days, holidays and Ramadan included. */
export function WeekHours(): ReactElement | null {
  const locale = useLocale();
  const branch = useFollowedBranch().data;
  const today = useToday();
  if (!branch || !today) return null;
  const lines = hoursInRuns(branch, today).map(({ date, lastDate, spans }) => {
    const days = [...new Set([date, lastDate])].map(locale.day).join(' – ');
    return `${days}: ${describeSpans(locale, spans)}`;
  });
  return <Fact icon="time" lines={lines} />;
}

export function BranchPanel(): ReactElement | null {
  const locale = useLocale();
  const branch = useBranch().data;
  if (!branch) return null;
  return (
    <Panel title={locale.name(branch)}>
      <Fact icon="location" lines={[locale.pick(branch.addressAr, branch.addressEn)]} />
      <WeekHours />
      {branch.phone !== '' && <Fact icon="call" lines={[leftToRight(branch.phone)]} />}
    </Panel>
  );
}

/** The branch as rows of a summary panel. */
export function BranchRows(): ReactElement | null {
  const { t, name, pick } = useLocale();
  const branch = useBranch().data;
  if (!branch) return null;
  return (
    <>
      <PanelRow label={t('checkout.branch')} value={name(branch)} />
      <PanelRow label={t('checkout.address')} value={pick(branch.addressAr, branch.addressEn)} />
      {branch.phone !== '' && <PanelRow label={t('checkout.phone')} value={leftToRight(branch.phone)} />}
    </>
  );
}

export function SpecialHours({ date }: { date: string }): ReactElement | null {
  const locale = useLocale();
  const branch = useBranch().data;
  if (!branch) return null;
  const hours = describeSpans(locale, spansOn(branch, date));
  const usual = describeSpans(locale, spansOn({ ...branch, exceptions: [] }, date));
  return hours === usual ? null : <Notice message={locale.t('checkout.specialHours', { hours })} />;
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { useStrandedSlots } from '@/data/branch';
import { useLocale } from '@/i18n/use-locale';
import { StrandedSlots } from './StrandedSlots';

export function StrandedPanel(): ReactElement | null {
  const { t } = useLocale();
  const slots = useStrandedSlots().data?.slots ?? [];
  if (slots.length === 0) return null;
  return (
    <Panel title={t('branch.stranded')}>
      <Notice kind="warning" message={t('branch.strandedHelp')} />
      <StrandedSlots
        slots={slots}
        onOpenOrder={(id) => router.push({ pathname: '/counter/[id]', params: { id } })}
      />
    </Panel>
  );
}

import type { Collision } from '@dental/core/branch/edits';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PanelRow } from '@/components/ui/Panel';
import type { Warning } from '@/data/branch-changes';
import { useLocale, type Locale } from '@/i18n/use-locale';
import { describeDates, describeSpans } from './describe-hours';
import { StrandedSlots } from './StrandedSlots';

function describeCollision(locale: Locale, { theirs }: Collision): { label: string; value: string } {
  const { t } = locale;
  if (!theirs) return { label: t('branch.exception'), value: t('branch.removed') };
  if ('weekday' in theirs)
    return { label: locale.weekday(theirs.weekday), value: describeSpans(locale, theirs.spans) };
  if ('exception' in theirs)
    return {
      label: describeDates(locale, theirs.exception),
      value: describeSpans(locale, theirs.exception.spans),
    };
  if (theirs.field === 'slotCapacity')
    return { label: t('branch.ordersPerSlot'), value: locale.number(theirs.value) };
  return { label: t(`branch.${theirs.field}`), value: String(theirs.value) };
}

interface ChangeWarningProps {
  warning: Warning;
  onAnswer: (saves: boolean) => void;
}

export function ChangeWarning({ warning, onAnswer }: ChangeWarningProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <>
      {'stranded' in warning ? (
        <>
          <Notice kind="warning" message={t('branch.wouldStrand')} />
          <StrandedSlots slots={warning.stranded} />
        </>
      ) : (
        <Notice kind="warning" message={t('branch.collision')}>
          {warning.collisions.map((collision, index) => (
            <PanelRow key={index} {...describeCollision(locale, collision)} />
          ))}
        </Notice>
      )}
      <Button
        label={t('stranded' in warning ? 'branch.saveAnyway' : 'branch.saveMine')}
        onPress={() => onAnswer(true)}
      />
      <Button look="outline" label={t('common.keepEditing')} onPress={() => onAnswer(false)} />
    </>
  );
}

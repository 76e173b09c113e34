import type { StrandedSlot } from '@dental/core/api/branch';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { useBranchChange, type BranchChange } from '@/data/branch';
import { useLocale } from '@/i18n/use-locale';
import { StrandedSlots } from './StrandedSlots';

interface ChangeSheetProps {
  title: string;
  /** All that the form holds, to tell whether closing would lose anything. */
  typed: unknown;
  /** What the form now says; null while it has a fault. */
  change: BranchChange | null;
  /** A second way out, such as deleting what is being edited. */
  removal?: { label: string; change: BranchChange };
  onClose: () => void;
  /** The form. It names its faults only once saving has been tried. */
  children: (showsFaults: boolean) => ReactNode;
}

/** Edits one part of the pickup point, and shows the bookings that the change would strand before saving it. */
export function ChangeSheet({
  title,
  typed,
  change,
  removal,
  onClose,
  children,
}: ChangeSheetProps): ReactElement {
  const { t } = useLocale();
  const [showsFaults, setShowsFaults] = useState(false);
  const [warning, setWarning] = useState<{ slots: StrandedSlot[]; answer: (saves: boolean) => void }>();
  const [untouched] = useState(JSON.stringify(typed));
  const [isLeaving, setLeaving] = useState(false);
  const saving = useBranchChange((slots) =>
    new Promise<boolean>((answer) => setWarning({ slots, answer })).finally(() => setWarning(undefined)),
  );

  function save(wanted: BranchChange | null): void {
    if (!wanted) return setShowsFaults(true);
    saving.mutate(wanted, {
      onSuccess: (isSaved) => {
        if (!isSaved) return;
        showToast(t('branch.saved'));
        onClose();
      },
    });
  }

  // The keys open a new sheet in place of one that was swiped away.
  if (isLeaving) {
    return (
      <Sheet key="leaving" title={t('common.unsaved')} onClose={() => setLeaving(false)}>
        <Button label={t('common.keepEditing')} onPress={() => setLeaving(false)} />
        <Button look="dangerLink" label={t('common.leave')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      key="form"
      title={title}
      onClose={JSON.stringify(typed) === untouched ? onClose : () => setLeaving(true)}
    >
      {warning ? (
        <>
          <Notice kind="warning" message={t('branch.wouldStrand')} />
          <StrandedSlots slots={warning.slots} />
          <Button label={t('branch.saveAnyway')} onPress={() => warning.answer(true)} />
          <Button look="outline" label={t('common.keepEditing')} onPress={() => warning.answer(false)} />
        </>
      ) : (
        <>
          {children(showsFaults)}
          {saving.error && <Notice kind="error" message={saving.error.message} />}
          <Button label={t('common.save')} busy={saving.isPending} onPress={() => save(change)} />
          {removal && (
            <Button
              look="dangerLink"
              label={removal.label}
              disabled={saving.isPending}
              onPress={() => save(removal.change)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

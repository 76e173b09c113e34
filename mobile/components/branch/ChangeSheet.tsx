import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { useBranchChange, type BranchChange, type Warning } from '@/data/branch-changes';
import { useLocale } from '@/i18n/use-locale';
import { ChangeWarning } from './ChangeWarning';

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

/** Edits one part of the pickup point, and asks first where that would undo a colleague's change or strand bookings. */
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
  const [question, setQuestion] = useState<{ warning: Warning; answer: (saves: boolean) => void }>();
  const [untouched] = useState(JSON.stringify(typed));
  const [isLeaving, setLeaving] = useState(false);
  const isUntouched = JSON.stringify(typed) === untouched;
  const saving = useBranchChange((warning) =>
    new Promise<boolean>((answer) => setQuestion({ warning, answer })).finally(() => setQuestion(undefined)),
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
    <Sheet key="form" title={title} onClose={isUntouched ? onClose : () => setLeaving(true)}>
      {question ? (
        <ChangeWarning warning={question.warning} onAnswer={question.answer} />
      ) : (
        <>
          {children(showsFaults)}
          {saving.error && <Notice kind="error" message={saving.error.message} />}
          <Button
            label={t('common.save')}
            busy={saving.isPending}
            onPress={() => (change && isUntouched ? onClose() : save(change))}
          />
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

import { listName, MAX_LIST_NAME_LENGTH } from '@dental/core/api/lists';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/i18n/use-locale';

interface ListNameSheetProps {
  title: string;
  initialName?: string;
  saving: { isPending: boolean; error: Error | null };
  onSave: (name: string) => void;
  onClose: () => void;
}

export function ListNameSheet({
  title,
  initialName = '',
  saving,
  onSave,
  onClose,
}: ListNameSheetProps): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState(initialName.slice(0, MAX_LIST_NAME_LENGTH));
  const [hasTried, setTried] = useState(false);
  const name = listName.safeParse(typed).data;

  function submit(): void {
    setTried(true);
    if (name) onSave(name);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Field
        label={t('lists.name')}
        selectTextOnFocus
        maxLength={MAX_LIST_NAME_LENGTH}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={hasTried && (name ? saving.error?.message : t('lists.nameMissing'))}
      />
      <Button label={t('common.save')} busy={saving.isPending} onPress={submit} />
    </Sheet>
  );
}

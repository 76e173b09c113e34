import type { Profile } from '@dental/core/api/accounts';
import { facultiesOf } from '@dental/core/orders/faculties';
import { useState, type ReactElement } from 'react';
import { FacultyChoices } from '@/components/study/FacultyChoices';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';

/** Shown only in a shop whose kits name faculties. */
export function FacultyRow({ faculty }: Pick<Profile, 'faculty'>): ReactElement | null {
  const { t } = useLocale();
  const faculties = facultiesOf(useCatalog()?.kits ?? []);
  const [isOpen, setOpen] = useState(false);
  if (faculties.length === 0) return null;
  const close = (): void => setOpen(false);
  return (
    <>
      <MenuRow
        icon="school"
        label={t('faculty.title')}
        value={faculty === '' ? t('faculty.other') : (faculty ?? undefined)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('faculty.question')} onClose={close}>
          <FacultyChoices faculties={faculties} onSaved={close} />
        </Sheet>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { Choice, Choices } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { useUpdateProfile } from '@/data/account';
import { useProfile } from '@/data/session';
import { useLocale } from '@/i18n/use-locale';

interface FacultyChoicesProps {
  faculties: string[];
  onSaved?: () => void;
}

/** A tap saves the student's faculty. */
export function FacultyChoices({ faculties, onSaved }: FacultyChoicesProps): ReactElement {
  const { t } = useLocale();
  const stored = useProfile()?.faculty;
  const update = useUpdateProfile();
  const selected = update.isPending ? update.variables.body.faculty : stored;
  return (
    <>
      <Choices label={t('faculty.title')}>
        {[...faculties, ''].map((faculty) => (
          <Choice
            key={faculty}
            label={faculty || t('faculty.other')}
            selected={faculty === selected}
            disabled={update.isPending}
            onPress={() => update.mutate({ body: { faculty } }, { onSuccess: onSaved })}
            className="max-w-full grow"
          />
        ))}
      </Choices>
      {update.error && <Notice kind="error" message={update.error.message} />}
    </>
  );
}

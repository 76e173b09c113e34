import { CUSTOMER_ROLES, isStaff, MAX_NAME_LENGTH } from '@dental/core/accounts';
import { personName, type Profile } from '@dental/core/api/accounts';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { YearChoices } from '@/components/study/YearChoices';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { useUpdateProfile } from '@/data/account';
import { useLocale } from '@/i18n/use-locale';
import { RoleChoices } from './RoleChoices';
import { useUnsavedQuestion } from '@/components/ui/use-unsaved-question';

interface ProfileFormProps {
  profile: Profile;
  band: ReactNode;
  submitLabel: string;
  /** Must keep its identity between renders. */
  onSaved?: () => void;
}

export function ProfileForm({ profile, band, submitLabel, onSaved }: ProfileFormProps): ReactElement {
  const { t, language } = useLocale();
  const [name, setName] = useState(profile.name);
  const [role, setRole] = useState<(typeof CUSTOMER_ROLES)[number]>(
    profile.role === 'dentist' ? 'dentist' : 'student',
  );
  const [studyYear, setStudyYear] = useState(profile.studyYear);
  const [hasTried, setTried] = useState(false);
  const update = useUpdateProfile();
  const isCustomer = !isStaff(profile.role);
  const isStudent = isCustomer && role === 'student';
  const lacksName = !personName.safeParse(name).success;
  const lacksYear = isStudent && studyYear === null;
  const isEdited =
    name !== profile.name || studyYear !== profile.studyYear || (isCustomer && role !== profile.role);

  useUnsavedQuestion(isEdited && !update.isSuccess);
  // After the render that lifts the question, so that leaving a saved form doesn't ask.
  useEffect(() => {
    if (update.isSuccess) onSaved?.();
  }, [update.isSuccess, onSaved]);

  function submit(): void {
    setTried(true);
    if (lacksName || lacksYear) return;
    update.mutate({ body: { name, language, ...(isCustomer && { role, studyYear }) } });
  }

  const bar = (
    <BottomBar problem={update.error?.message}>
      <Button label={submitLabel} busy={update.isPending} onPress={submit} />
    </BottomBar>
  );
  return (
    <Screen band={band} bar={bar}>
      <ScrollBody>
        <Field
          label={t('account.name')}
          autoComplete="name"
          maxLength={MAX_NAME_LENGTH}
          value={name}
          onChangeText={setName}
          error={hasTried && lacksName && t('account.nameMissing')}
        />
        {isCustomer && (
          <RoleChoices label={t('account.role')} roles={CUSTOMER_ROLES} selected={role} onSelect={setRole} />
        )}
        {isStudent && (
          <YearChoices
            selected={studyYear}
            error={hasTried && lacksYear && t('account.yearMissing')}
            onSelect={setStudyYear}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

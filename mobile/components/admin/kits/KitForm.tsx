import { MAX_FACULTY_LENGTH } from '@dental/core/api/accounts';
import { kitInput, TEXT_LIMITS, type ManagedKit } from '@dental/core/api/admin';
import { facultiesOf } from '@dental/core/orders/faculties';
import type { ReactElement } from 'react';
import { YearChoices } from '@/components/study/YearChoices';
import { WithCatalog } from '@/components/products/WithCatalog';
import { Choice, Choices } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { useAllKits, useSaveKit } from '@/data/admin-kits';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';
import { askToOverwrite } from '../form/ask-to-overwrite';
import { BilingualFields } from '../form/BilingualFields';
import { FormScreen } from '../form/FormScreen';
import { useForm, type Form } from '../form/use-form';
import { bodyOf, draftOf, type KitDraft, type KitStart } from './kit-draft';
import { KitItemsField } from './KitItemsField';
import { KitSummary } from './KitSummary';

function FacultyField({ form: { draft, change } }: { form: Form<KitDraft> }): ReactElement {
  const { t } = useLocale();
  const known = facultiesOf(useAllKits().data?.kits ?? []);
  return (
    <>
      <Field
        label={t('faculty.title')}
        placeholder={t('admin.everyFaculty')}
        maxLength={MAX_FACULTY_LENGTH}
        value={draft.faculty}
        onChangeText={(faculty) => change({ faculty })}
      />
      {known.length > 0 && (
        <Choices label={t('faculty.title')}>
          {['', ...known].map((faculty) => (
            <Choice
              key={faculty}
              label={faculty || t('admin.everyFaculty')}
              selected={faculty === draft.faculty}
              onPress={() => change({ faculty })}
              className="max-w-full"
            />
          ))}
        </Choices>
      )}
    </>
  );
}

interface KitFormProps {
  /** What the form begins with. */
  start?: KitStart;
  /** The kit to replace. Without it, the form makes one. */
  stored?: ManagedKit;
  /** `start` is the manager's own work, which leaving would lose. */
  isStartUnsaved?: boolean;
}

export function KitForm({ start, stored, isStartUnsaved }: KitFormProps): ReactElement {
  const { t } = useLocale();
  const catalog = useCatalog();
  const form = useForm(draftOf(start, stored?.stamp), (draft) => kitInput.safeParse(bodyOf(draft, true)), {
    isStartUnsaved,
  });
  const save = useSaveKit(stored?.id);
  const { draft, change } = form;

  function send(active: boolean, stamp?: string): void {
    save.mutate(
      { ...bodyOf(draft, active), stamp },
      {
        onSuccess: () => form.finish(),
        onError: async (error) => (await askToOverwrite(error)) && send(active),
      },
    );
  }

  return (
    <FormScreen
      title={t(stored ? 'admin.editKit' : 'admin.newKit')}
      form={form}
      save={save}
      summary={catalog && <KitSummary catalog={catalog} items={draft.items} />}
      saveLabel={t(stored?.active ? 'common.save' : 'admin.publish')}
      onSave={() => send(true, draft.stamp)}
      otherSave={{ label: t('admin.saveHidden'), onSave: () => send(false, draft.stamp) }}
    >
      <YearChoices
        selected={draft.studyYear}
        error={form.isWrong('studyYear') && t('admin.yearMissing')}
        onSelect={(studyYear) => change({ studyYear })}
      />
      <FacultyField form={form} />
      <BilingualFields form={form} subject="title" maxLength={TEXT_LIMITS.name} hint={t('admin.titleHint')} />
      <WithCatalog>{(loaded) => <KitItemsField form={form} catalog={loaded} />}</WithCatalog>
    </FormScreen>
  );
}

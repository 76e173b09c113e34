import { STUDY_YEARS } from '@dental/core/accounts';
import { kitInput, TEXT_LIMITS, type KitInput } from '@dental/core/api/admin';
import type { Kit } from '@dental/core/api/catalog';
import type { ReactElement } from 'react';
import { WithCatalog } from '@/components/products/WithCatalog';
import { Checkbox } from '@/components/ui/Checkbox';
import { Choice, Choices } from '@/components/ui/Choice';
import { Labelled } from '@/components/ui/Field';
import { useSaveKit } from '@/data/admin';
import { studyYearName } from '@/i18n/study-year';
import { useLocale } from '@/i18n/use-locale';
import { BilingualFields } from './BilingualFields';
import { FormScreen } from './FormScreen';
import { KitItemsField } from './KitItemsField';
import { useForm } from './use-form';

const BLANK_KIT: KitInput = { studyYear: 1, titleAr: '', titleEn: '', active: true, items: [] };

export function KitForm({ kit }: { kit?: Kit }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const form = useForm<KitInput>(kit ?? BLANK_KIT, (draft) => kitInput.safeParse(draft));
  const save = useSaveKit(kit?.id);
  const { draft, change } = form;
  return (
    <FormScreen
      title={t(kit ? 'admin.editKit' : 'admin.newKit')}
      form={form}
      save={save}
      onSave={() => save.mutate(draft, { onSuccess: () => form.finish() })}
    >
      <BilingualFields form={form} subject="title" maxLength={TEXT_LIMITS.name} />
      <Labelled label={t('account.studyYear')}>
        <Choices label={t('account.studyYear')}>
          {STUDY_YEARS.map((studyYear) => (
            <Choice
              key={studyYear}
              label={studyYearName(locale, studyYear)}
              selected={studyYear === draft.studyYear}
              onPress={() => change({ studyYear })}
              className="grow basis-[30%]"
            />
          ))}
        </Choices>
      </Labelled>
      <Checkbox
        label={t('admin.kitShown')}
        checked={draft.active}
        onChange={(active) => change({ active })}
      />
      <WithCatalog>{(catalog) => <KitItemsField form={form} catalog={catalog} />}</WithCatalog>
    </FormScreen>
  );
}

import { categoryInput, MAX_SORT, TEXT_LIMITS, type CategoryInput } from '@dental/core/api/admin';
import type { Category } from '@dental/core/api/catalog';
import type { Catalog } from '@dental/core/catalog/catalog';
import { parseWholeNumber } from '@dental/core/digits';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialog';
import { Field } from '@/components/ui/Field';
import { useRemoveCategory, useSaveCategory } from '@/data/admin';
import { useLocale } from '@/i18n/use-locale';
import { BilingualFields } from '../form/BilingualFields';
import { CategoryChoices } from './CategoryChoices';
import { FormScreen } from '../form/FormScreen';
import { IconChoices } from './IconChoices';
import { useForm } from '../form/use-form';

const SORT_STEP = 10;

type CategoryDraft = Omit<CategoryInput, 'sort'> & { sort: string };

function bodyOf(draft: CategoryDraft): CategoryInput {
  return { ...draft, sort: parseWholeNumber(draft.sort) ?? NaN };
}

/** A new category goes last, and a new shelf starts with its group's icon. */
function blankCategory({ categories }: Catalog, group?: Category): CategoryInput {
  const parentId = group?.id ?? null;
  const sorts = categories.filter((other) => other.parentId === parentId).map(({ sort }) => sort);
  return {
    parentId,
    nameAr: '',
    nameEn: '',
    icon: group?.icon ?? 'parcel',
    sort: Math.max(0, ...sorts) + SORT_STEP,
  };
}

interface CategoryFormProps {
  catalog: Catalog;
  /** The one to edit. Without it, the form makes a shelf in `group`, or else a group. */
  category?: Category;
  group?: Category;
}

export function CategoryForm({ catalog, category, group }: CategoryFormProps): ReactElement {
  const { t, name } = useLocale();
  const start = category ?? blankCategory(catalog, group);
  const form = useForm<CategoryDraft>({ ...start, sort: String(start.sort) }, (draft) =>
    categoryInput.safeParse(bodyOf(draft)),
  );
  const save = useSaveCategory(category?.id);
  const remove = useRemoveCategory();
  const { draft, change } = form;

  async function askThenRemove(doomed: Category): Promise<void> {
    const title = t('admin.removeQuestion', { name: name(doomed) });
    if (!(await ask({ title, confirmLabel: t('admin.removeCategory'), destructive: true }))) return;
    remove.mutate({ params: { id: doomed.id } }, { onSuccess: () => form.finish() });
  }

  return (
    <FormScreen
      title={t(`admin.${category ? 'edit' : 'new'}${draft.parentId ? 'Shelf' : 'Group'}`)}
      form={form}
      save={{ isPending: save.isPending, error: save.error ?? remove.error }}
      onSave={() => save.mutate(bodyOf(draft), { onSuccess: () => form.finish() })}
    >
      <BilingualFields form={form} subject="name" maxLength={TEXT_LIMITS.short} />
      <Field
        label={t('admin.sort')}
        hint={t('admin.sortHint')}
        leftToRight
        inputMode="numeric"
        value={draft.sort}
        onChangeText={(sort) => change({ sort })}
        error={form.isWrong('sort') && t('admin.numberWrong', { least: 0, most: MAX_SORT })}
      />
      {draft.parentId !== null && (
        <CategoryChoices
          label={t('admin.group')}
          categories={catalog.categories.filter(({ parentId }) => parentId === null)}
          selectedId={draft.parentId}
          onSelect={(parentId) => change({ parentId })}
        />
      )}
      {category && (
        <Button
          compact
          look="dangerLink"
          icon="trash-outline"
          label={t('admin.removeCategory')}
          busy={remove.isPending}
          onPress={() => askThenRemove(category)}
        />
      )}
      <IconChoices selected={draft.icon} onSelect={(icon) => change({ icon })} />
    </FormScreen>
  );
}

import { MAX_SEARCH_TERMS, productInput, TEXT_LIMITS, type ManagedProduct } from '@dental/core/api/admin';
import { relatedKind } from '@dental/core/api/catalog';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { WithCatalog } from '@/components/products/WithCatalog';
import { Checkbox } from '@/components/ui/Checkbox';
import { ask } from '@/components/ui/dialog';
import { Field } from '@/components/ui/Field';
import { Heading } from '@/components/ui/Text';
import { useSaveProduct } from '@/data/admin';
import { isRefusal } from '@/data/api-error';
import { useLocale } from '@/i18n/use-locale';
import { BilingualFields } from './BilingualFields';
import { FormScreen } from './FormScreen';
import { PhotosField } from './PhotosField';
import { bodyOf, draftOf } from './product-draft';
import { RelatedField } from './RelatedField';
import { ShelfField } from './ShelfField';
import { useForm } from './use-form';
import { VariantsField } from './VariantsField';

/** Creates a product, or edits the given one. It shows no stock, and saves none. */
export function ProductForm({ product }: { product?: ManagedProduct }): ReactElement {
  const { t } = useLocale();
  const form = useForm(draftOf(product), (draft) => productInput.safeParse(bodyOf(draft)));
  const save = useSaveProduct(product?.id);
  const { draft, change } = form;

  function send(stamp?: string): void {
    save.mutate(
      { ...bodyOf(draft), stamp },
      {
        // A new product has no stock yet, so its stock screen comes next.
        onSuccess: ({ id }) =>
          form.finish(product ? undefined : () => router.replace(`/admin/product/${id}`)),
        onError: async (error) => {
          if (!isRefusal(error, 'edited_elsewhere')) return;
          const question = { title: error.message, confirmLabel: t('admin.overwrite'), destructive: true };
          if (await ask(question)) send();
        },
      },
    );
  }

  return (
    <FormScreen
      title={t(product ? 'admin.editProduct' : 'admin.newProduct')}
      form={form}
      save={save}
      onSave={() => send(draft.stamp)}
    >
      <BilingualFields form={form} subject="name" maxLength={TEXT_LIMITS.name} />
      <Field
        label={t('admin.brand')}
        maxLength={TEXT_LIMITS.short}
        value={draft.brand}
        onChangeText={(brand) => change({ brand })}
      />
      <WithCatalog>{(catalog) => <ShelfField form={form} catalog={catalog} />}</WithCatalog>
      <Checkbox label={t('admin.onSale')} checked={draft.active} onChange={(active) => change({ active })} />
      <PhotosField form={form} />
      <VariantsField form={form} />
      <Checkbox
        label={t('admin.personalSize')}
        checked={draft.personalSize}
        onChange={(personalSize) => change({ personalSize })}
      />
      <BilingualFields form={form} subject="description" maxLength={TEXT_LIMITS.description} />
      <Field
        label={t('admin.searchTerms')}
        hint={t('admin.searchTermsHint')}
        multiline
        value={draft.searchTerms}
        onChangeText={(searchTerms) => change({ searchTerms })}
        error={
          form.isWrong('searchTerms') &&
          t('admin.searchTermsWrong', { terms: MAX_SEARCH_TERMS, length: TEXT_LIMITS.short })
        }
      />
      <Heading>{t('admin.related')}</Heading>
      <Field
        label={t('admin.item')}
        hint={t('admin.itemHint')}
        leftToRight
        autoCapitalize="none"
        maxLength={TEXT_LIMITS.code}
        value={draft.item}
        onChangeText={(item) => change({ item })}
      />
      {relatedKind.options.map((kind) => (
        <RelatedField key={kind} form={form} kind={kind} ownId={product?.id} />
      ))}
    </FormScreen>
  );
}

import { MAX_SEARCH_TERMS, productForm, TEXT_LIMITS, type ManagedProduct } from '@dental/core/api/admin';
import { relatedKind } from '@dental/core/api/catalog';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Checkbox } from '@/components/ui/Checkbox';
import { ask } from '@/components/ui/dialog';
import { Field } from '@/components/ui/Field';
import { Heading } from '@/components/ui/Text';
import { useAddPhoto, useSaveProduct } from '@/data/admin';
import { useAllKits } from '@/data/admin-kits';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';
import { askToOverwrite } from '../form/ask-to-overwrite';
import { BilingualFields } from '../form/BilingualFields';
import { FormScreen } from '../form/FormScreen';
import { KindField } from './KindField';
import { PhotosField } from './PhotosField';
import { bodyOf, discontinuedBy, draftOf } from './product-draft';
import { RelatedField } from './RelatedField';
import { ShelfField } from './ShelfField';
import { useForm } from '../form/use-form';
import { VariantsField } from './VariantsField';

/** Creates a product, or edits the given one. It shows no stock, and saves none. */
export function ProductForm({ product }: { product?: ManagedProduct }): ReactElement {
  const { t, pick, list } = useLocale();
  const catalog = useCatalog();
  const kits = useAllKits().data?.kits ?? catalog?.kits ?? [];
  const addPhoto = useAddPhoto();
  const form = useForm(draftOf(product), (draft) => productForm.safeParse(bodyOf(draft)));
  const save = useSaveProduct(product?.id);
  const { draft, change } = form;

  function send(stamp?: string): void {
    save.mutate(
      { ...bodyOf(draft), stamp },
      {
        // A new product has no stock yet, so its stock screen comes next.
        onSuccess: ({ id }) =>
          form.finish(product ? undefined : () => router.replace(`/admin/product/${id}`)),
        onError: async (error) => (await askToOverwrite(error)) && send(),
      },
    );
  }

  async function askThenSend(): Promise<void> {
    const leaving = product ? discontinuedBy(draft, product) : [];
    const holders = kits.filter(({ items }) => items.some(({ variantId }) => leaving.includes(variantId)));
    const question = {
      title: t('admin.heldByKits'),
      message: holders
        .map(({ titleAr, titleEn, faculty }) => list([pick(titleAr, titleEn), faculty ?? ''].filter(Boolean)))
        .join('\n'),
      confirmLabel: t('admin.discontinue'),
      destructive: true,
    };
    if (holders.length === 0 || (await ask(question))) send(draft.stamp);
  }

  return (
    <FormScreen
      title={t(product ? 'admin.editProduct' : 'admin.newProduct')}
      form={form}
      save={save}
      wait={addPhoto.isPending && t('admin.photoUploading')}
      onSave={askThenSend}
    >
      <BilingualFields form={form} subject="name" maxLength={TEXT_LIMITS.name} hint={t('admin.nameHint')} />
      {/* A new product needs only a name and a price, so its price comes next. */}
      {!product && <VariantsField form={form} />}
      <Field
        label={t('admin.brand')}
        maxLength={TEXT_LIMITS.short}
        value={draft.brand}
        onChangeText={(brand) => change({ brand })}
      />
      <KindField form={form} />
      {product && <VariantsField form={form} />}
      <Checkbox label={t('admin.onSale')} checked={draft.active} onChange={(active) => change({ active })} />
      <PhotosField form={form} add={addPhoto} />
      {catalog && <ShelfField form={form} catalog={catalog} />}
      <Checkbox
        label={t('admin.personalSize')}
        checked={draft.personalSize ?? false}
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
      {relatedKind.options.map((kind) => (
        <RelatedField key={kind} form={form} kind={kind} ownId={product?.id} />
      ))}
    </FormScreen>
  );
}

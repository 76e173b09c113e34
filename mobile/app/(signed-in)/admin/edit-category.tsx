import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CategoryForm } from '@/components/admin/categories/CategoryForm';
import { AwaitedForm } from '@/components/admin/form/FormScreen';
import { useCatalogState } from '@/data/catalog';
import { syncShop } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';

export default function EditCategoryScreen(): ReactElement {
  const { id, group } = useLocalSearchParams<{ id?: string; group?: string }>();
  const { catalog: data, error } = useCatalogState();
  return (
    <AwaitedForm title={useLocale().t('admin.categories')} query={{ data, error, refetch: syncShop }}>
      {(catalog) => {
        const [category, parent] = [id, group].map((key) => catalog.categoryById.get(Number(key)));
        return <CategoryForm key={category?.id} catalog={catalog} category={category} group={parent} />;
      }}
    </AwaitedForm>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AwaitedForm } from '@/components/admin/form/FormScreen';
import { ProductForm } from '@/components/admin/product/ProductForm';
import { useManagedProduct } from '@/data/admin';
import { useLocale } from '@/i18n/use-locale';

function StoredProductForm({ id }: { id: number }): ReactElement {
  return (
    <AwaitedForm title={useLocale().t('admin.editProduct')} query={useManagedProduct(id)}>
      {(product) => <ProductForm product={product} />}
    </AwaitedForm>
  );
}

export default function EditProductScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <StoredProductForm id={Number(id)} /> : <ProductForm />;
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CategoryList } from '@/components/admin/categories/CategoryList';
import { WithCatalog } from '@/components/products/WithCatalog';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { useLocale } from '@/i18n/use-locale';

export default function ManageCategoriesScreen(): ReactElement {
  const { t } = useLocale();
  const bar = (
    <BottomBar>
      <Button icon="add" label={t('admin.newGroup')} onPress={() => router.push('/admin/edit-category')} />
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand title={t('admin.categories')} back />} bar={bar}>
      <WithCatalog>{({ categories }) => <CategoryList categories={categories} />}</WithCatalog>
    </Screen>
  );
}

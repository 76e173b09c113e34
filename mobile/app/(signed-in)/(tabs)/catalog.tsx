import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { ProductFinder } from '@/components/admin/ProductFinder';
import { WithCatalog } from '@/components/products/WithCatalog';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/i18n/use-locale';

export default function CatalogScreen(): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const newProduct = (
    <Button
      compact
      icon="add"
      label={t('admin.newProduct')}
      onPress={() => router.push('/admin/edit-product')}
    />
  );
  const band = (
    <TitleBand title={t('tabs.catalog')} actions={newProduct}>
      <Input
        aria-label={t('admin.find')}
        placeholder={t('admin.find')}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={100}
        value={typed}
        onChangeText={setTyped}
        className="min-h-touch rounded-full border border-line bg-page px-4"
      />
    </TitleBand>
  );
  return (
    <Screen band={band}>
      <WithCatalog>{(catalog) => <ProductFinder catalog={catalog} query={query} />}</WithCatalog>
    </Screen>
  );
}

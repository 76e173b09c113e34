import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { FindField } from '@/components/admin/form/FindField';
import { FiguresBar } from '@/components/admin/hub/FiguresBar';
import { OpeningSteps } from '@/components/admin/hub/OpeningSteps';
import { ProductFinder } from '@/components/admin/hub/ProductFinder';
import { useFigureEdits } from '@/components/admin/hub/use-figure-edits';
import { WithCatalog } from '@/components/products/WithCatalog';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useIsWide } from '@/components/ui/use-is-wide';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';

export default function CatalogScreen(): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const edits = useFigureEdits();
  const isEmpty = useCatalog()?.products.length === 0;
  const isTable = useIsWide() && !isEmpty;
  const newProduct = (
    <Button
      compact
      look={isEmpty ? 'outline' : 'primary'}
      icon="add"
      label={t('admin.newProduct')}
      onPress={() => router.push('/admin/edit-product')}
    />
  );
  const band = (
    <TitleBand title={t('tabs.catalog')} actions={newProduct}>
      {!isEmpty && <FindField label={t('admin.find')} value={typed} onChangeText={setTyped} />}
    </TitleBand>
  );
  return (
    <Screen band={band} fullWidth={isTable} bar={<FiguresBar edits={edits} />}>
      {isEmpty ? (
        <OpeningSteps />
      ) : (
        <WithCatalog>
          {(catalog) => <ProductFinder catalog={catalog} query={query} edits={isTable ? edits : undefined} />}
        </WithCatalog>
      )}
    </Screen>
  );
}

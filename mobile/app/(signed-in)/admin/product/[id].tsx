import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StockList } from '@/components/admin/stock/StockList';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { useManagedProduct } from '@/data/admin';
import { useLocale } from '@/i18n/use-locale';

export default function ProductStockScreen(): ReactElement {
  const { t } = useLocale();
  const id = Number(useLocalSearchParams<{ id: string }>().id);
  const query = useManagedProduct(id);
  const bar = query.data && (
    <BottomBar>
      <Button
        icon="create-outline"
        label={t('admin.editProduct')}
        onPress={() => router.push(`/admin/edit-product?id=${id}`)}
      />
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand title={t('admin.stockTitle')} back />} bar={bar}>
      <Loaded query={query}>{(product) => <StockList product={product} />}</Loaded>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { DoubtList } from '@/components/admin/kinds/DoubtList';
import { WithCatalog } from '@/components/products/WithCatalog';
import { TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/i18n/use-locale';

export default function CheckKindsScreen(): ReactElement {
  return (
    <Screen band={<TitleBand title={useLocale().t('admin.doubts')} back />}>
      <WithCatalog>{(catalog) => <DoubtList catalog={catalog} />}</WithCatalog>
    </Screen>
  );
}

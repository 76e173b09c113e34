import type { ReactElement } from 'react';
import { WithCatalog } from '@/components/products/WithCatalog';
import { KitsByYear } from '@/components/kits/KitsByYear';
import { SearchPill } from '@/components/catalog/SearchPill';
import { TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/i18n/use-locale';

export default function KitsScreen(): ReactElement {
  const band = (
    <TitleBand title={useLocale().t('kits.title')}>
      <SearchPill />
    </TitleBand>
  );
  return (
    <Screen band={band}>
      <WithCatalog>{(catalog) => <KitsByYear catalog={catalog} />}</WithCatalog>
    </Screen>
  );
}

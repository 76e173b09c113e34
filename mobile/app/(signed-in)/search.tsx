import type { ReactElement } from 'react';
import { ShopBand } from '@/components/catalog/ShopBand';
import { WithCatalog } from '@/components/products/WithCatalog';
import { openPastedList } from '@/components/scan/handed-text';
import { SearchField } from '@/components/search/SearchField';
import { SearchBody } from '@/components/search/SearchBody';
import { useTypedQuery } from '@/components/search/use-typed-query';
import { Screen } from '@/components/ui/Screen';
import { rememberSearch } from '@/data/search';

export default function SearchScreen(): ReactElement {
  const typed = useTypedQuery();
  const band = (
    <ShopBand>
      <SearchField
        typed={typed}
        onLines={openPastedList}
        onSubmit={() => rememberSearch(typed.text.trim())}
      />
    </ShopBand>
  );
  return (
    <Screen band={band}>
      <WithCatalog>{(catalog) => <SearchBody catalog={catalog} typed={typed} />}</WithCatalog>
    </Screen>
  );
}

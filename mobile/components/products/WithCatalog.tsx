import type { Catalog } from '@dental/core/catalog/catalog';
import type { ReactElement, ReactNode } from 'react';
import { Loaded } from '@/components/ui/states';
import { useCatalog, useCatalogState } from '@/data/catalog';
import { syncShop } from '@/data/stock';

export function WithCatalog({ children }: { children: (catalog: Catalog) => ReactNode }): ReactElement {
  const catalog = useCatalog();
  const error = useCatalogState((state) => (state.catalog ? null : state.error));
  return <Loaded query={{ data: catalog, error, refetch: syncShop }}>{children}</Loaded>;
}

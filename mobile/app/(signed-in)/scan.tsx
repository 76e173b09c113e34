import type { ReactElement } from 'react';
import { WithCatalog } from '@/components/products/WithCatalog';
import { ListToCart } from '@/components/scan/ListToCart';

export default function ScanScreen(): ReactElement {
  return <WithCatalog>{(catalog) => <ListToCart catalog={catalog} />}</WithCatalog>;
}

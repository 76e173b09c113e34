import type { ReactElement } from 'react';
import { CategoryGrid } from '@/components/catalog/CategoryGrid';
import { WithCatalog } from '@/components/products/WithCatalog';
import { HomeBand } from '@/components/home/HomeBand';
import { ScanEntry } from '@/components/home/ScanEntry';
import { YearKitBanner } from '@/components/kits/KitBanner';
import { ReorderStrip } from '@/components/lists/ReorderStrip';
import { Screen, ScrollBody } from '@/components/ui/Screen';

export default function HomeScreen(): ReactElement {
  return (
    <Screen band={<HomeBand />}>
      <WithCatalog>
        {(catalog) => (
          <ScrollBody>
            <YearKitBanner catalog={catalog} />
            <ScanEntry />
            <CategoryGrid catalog={catalog} />
            <ReorderStrip catalog={catalog} />
          </ScrollBody>
        )}
      </WithCatalog>
    </Screen>
  );
}

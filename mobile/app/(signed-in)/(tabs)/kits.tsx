import type { ReactElement } from 'react';
import { WithCatalog } from '@/components/catalog/WithCatalog';
import { KitBanner } from '@/components/kits/KitBanner';
import { TitleBand } from '@/components/ui/Band';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { useLocale } from '@/i18n/use-locale';

export default function KitsScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen band={<TitleBand title={t('kits.title')} />}>
      <WithCatalog>
        {(catalog) => (
          <ScrollBody>
            {catalog.kits.map((kit) => (
              <KitBanner key={kit.id} catalog={catalog} kit={kit} />
            ))}
          </ScrollBody>
        )}
      </WithCatalog>
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { goToTab } from '@/components/cart/go-to-tab';
import { WithCatalog } from '@/components/products/WithCatalog';
import { KitDetail } from '@/components/kits/KitDetail';
import { TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/states';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';

export default function KitScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const catalog = useCatalog();
  const kit = catalog?.kits.find((candidate) => candidate.id === Number(id));
  if (catalog && kit) return <KitDetail key={kit.id} catalog={catalog} kit={kit} />;
  return (
    <Screen band={<TitleBand back title={t('kits.kit')} />}>
      <WithCatalog>
        {() => (
          <EmptyState
            icon="medkit"
            title={t('kits.gone')}
            action={{ label: t('kits.allKits'), onPress: () => goToTab('/kits') }}
          />
        )}
      </WithCatalog>
    </Screen>
  );
}

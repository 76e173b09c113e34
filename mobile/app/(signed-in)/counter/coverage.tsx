import { Redirect } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { CoverageCard } from '@/components/counter/reports/CoverageCard';
import { WithCatalog } from '@/components/products/WithCatalog';
import { TitleBand } from '@/components/ui/Band';
import { CardList } from '@/components/ui/CardList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/data/session';
import { syncShop } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';

export default function CoverageScreen(): ReactElement {
  const { t } = useLocale();
  useEffect(() => void syncShop(), []);
  if (useProfile()?.role !== 'manager') return <Redirect href="/" />;
  return (
    <Screen band={<TitleBand back title={t('closing.coverage')} />}>
      <WithCatalog>
        {(catalog) => (
          <CardList
            data={catalog.kits}
            keyExtractor={(kit) => String(kit.id)}
            ListHeaderComponent={
              <Text size="detail" tone="muted" className="pb-gap">
                {t('closing.coverageHint')}
              </Text>
            }
            ListEmptyComponent={
              <EmptyState icon="medkit" title={t('closing.noKits')} message={t('closing.noKitsHint')} />
            }
            renderItem={({ item }) => <CoverageCard catalog={catalog} kit={item} />}
          />
        )}
      </WithCatalog>
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { Heading, Text } from '@/components/ui/Text';
import { useKitOffers } from '@/data/admin-kits';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';
import { KitSummary } from './KitSummary';

/** A kit for each year that has none. It is stored only once the manager has opened and saved it. */
export function KitOffers(): ReactElement | null {
  const { t, pick } = useLocale();
  const catalog = useCatalog();
  const offers = useKitOffers().data?.offers;
  if (!catalog || !offers?.length) return null;
  return (
    <View className="gap-gap">
      <View>
        <Heading>{t('admin.kitOffers')}</Heading>
        <Text size="detail" tone="muted">
          {t('admin.kitOffersHint')}
        </Text>
      </View>
      {offers.map(({ studyYear, titleAr, titleEn, items, missingKinds }) => (
        <Card key={studyYear} onPress={() => router.push(`/admin/edit-kit?year=${studyYear}`)}>
          <Text bold>{pick(titleAr, titleEn)}</Text>
          <KitSummary catalog={catalog} items={items} />
          {missingKinds.length > 0 && (
            <Text size="detail" tone="muted">
              {t('admin.kindsMissing', { kinds: missingKinds.length })}
            </Text>
          )}
        </Card>
      ))}
    </View>
  );
}

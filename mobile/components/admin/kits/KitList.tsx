import type { Kit } from '@dental/core/api/catalog';
import type { Catalog } from '@dental/core/catalog/catalog';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { studyYearName } from '@/i18n/study-year';
import { useLocale } from '@/i18n/use-locale';
import { KitOffers } from './KitOffers';
import { KitSummary } from './KitSummary';

function ManagedKitCard({ catalog, kit }: { catalog: Catalog; kit: Kit }): ReactElement {
  const locale = useLocale();
  const { t, pick, list } = locale;
  const title = pick(kit.titleAr, kit.titleEn);
  return (
    <Card>
      <Tappable
        role="button"
        onPress={() => router.push(`/admin/edit-kit?id=${kit.id}`)}
        className="gap-1 active:opacity-70"
      >
        <Text bold>{title}</Text>
        <Text size="detail" tone="muted">
          {list([studyYearName(locale, kit.studyYear), kit.faculty ?? t('admin.everyFaculty')])}
        </Text>
        <KitSummary catalog={catalog} items={kit.items} />
      </Tappable>
      <View className="-my-2 flex-row items-center justify-between">
        <Pill
          color={kit.active ? 'success' : 'muted'}
          label={t(kit.active ? 'admin.published' : 'admin.hidden')}
        />
        <Button
          compact
          look="link"
          label={t('admin.copyKit')}
          spokenLabel={`${t('admin.copyKit')}: ${title}`}
          onPress={() => router.push(`/admin/edit-kit?copy=${kit.id}`)}
          className="-me-4"
        />
      </View>
    </Card>
  );
}

export function KitList({ catalog, kits }: { catalog: Catalog; kits: Kit[] }): ReactElement {
  return (
    <CardList
      data={kits}
      extraData={catalog}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <ManagedKitCard catalog={catalog} kit={item} />}
      ListEmptyComponent={<Text tone="muted">{useLocale().t('admin.noKits')}</Text>}
      ListFooterComponent={
        <View className="pt-gutter">
          <KitOffers />
        </View>
      }
    />
  );
}

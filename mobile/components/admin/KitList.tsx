import type { Kit } from '@dental/core/api/catalog';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { CardList } from '@/components/ui/CardList';
import { Pill } from '@/components/ui/Pill';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { studyYearName } from '@/i18n/study-year';
import { useLocale } from '@/i18n/use-locale';

export function KitList({ kits }: { kits: Kit[] }): ReactElement {
  const locale = useLocale();
  const { t, pick, list } = locale;
  if (kits.length === 0) return <EmptyState icon="briefcase" title={t('admin.noKits')} />;
  return (
    <CardList
      data={kits}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item: kit }) => (
        <Card onPress={() => router.push(`/admin/edit-kit?id=${kit.id}`)}>
          <Text bold>{pick(kit.titleAr, kit.titleEn)}</Text>
          <View className="flex-row items-center justify-between gap-2">
            <Text size="detail" tone="muted">
              {list([studyYearName(locale, kit.studyYear), t('common.items', { count: kit.items.length })])}
            </Text>
            {!kit.active && <Pill color="muted" label={t('admin.hidden')} />}
          </View>
        </Card>
      )}
    />
  );
}

import type { Catalog } from '@dental/core/catalog/catalog';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SavedListCard } from './SavedListCard';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Text';
import { useLists } from '@/data/lists';
import { useLocale } from '@/i18n/use-locale';
import { sizes } from '@/theme';

const RECENT_LISTS = 3;

/** Home's last three lists; nothing for a user who has none. It expects the gutter round it, and scrolls through it. */
export function ReorderStrip({ catalog }: { catalog: Catalog }): ReactElement | null {
  const { t } = useLocale();
  const lists = useLists().data?.slice(0, RECENT_LISTS) ?? [];
  const [first, second] = lists;
  if (!first) return null;
  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between">
        <Heading className="shrink">{t('lists.reorder')}</Heading>
        <Button
          compact
          look="link"
          label={t('lists.seeAll')}
          onPress={() => router.push('/lists')}
          className="-me-4"
        />
      </View>
      {second ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ marginHorizontal: -sizes.gutter }}
          contentContainerStyle={{ paddingHorizontal: sizes.gutter, gap: sizes.gap }}
        >
          {lists.map((list) => (
            <SavedListCard key={list.id} catalog={catalog} list={list} className="w-[304px]" />
          ))}
        </ScrollView>
      ) : (
        <SavedListCard catalog={catalog} list={first} />
      )}
    </View>
  );
}

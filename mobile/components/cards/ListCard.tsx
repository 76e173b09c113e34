import type { SavedList } from '@dental/core/api/lists';
import type { Catalog } from '@dental/core/catalog/catalog';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { listOffers, totalToday } from '@/components/lists/list-offers';
import { ReorderButton } from '@/components/lists/ReorderButton';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { rememberList } from '@/data/lists';
import { useLocale } from '@/i18n/use-locale';
import { Card } from './Card';

const PRODUCTS_PREVIEWED = 3;

interface ListCardProps {
  catalog: Catalog;
  list: SavedList;
  className?: string;
}

export function ListCard({ catalog, list, className }: ListCardProps): ReactElement {
  const locale = useLocale();
  const { t, name, price, dayAndMonth } = locale;
  const offers = listOffers(catalog, list.lines);

  function open(): void {
    rememberList(list);
    router.push(`/lists/${list.id}`);
  }

  return (
    <Card className={className}>
      <Pressable role="button" onPress={open} className="grow flex-row gap-2 active:opacity-70">
        <View className="flex-1">
          <Text bold numberOfLines={2}>
            {list.name}
          </Text>
          <Text size="detail" tone="muted">
            {locale.list([t('common.items', { count: list.lines.length }), dayAndMonth(list.lastUsed.date)])}
          </Text>
          <Text size="detail" tone="muted" numberOfLines={1}>
            {locale.list(offers.slice(0, PRODUCTS_PREVIEWED).map(({ product }) => name(product)))}
          </Text>
        </View>
        <Icon name="chevron-forward" size={20} color="deep" />
      </Pressable>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text bold tone="deep">
          {price(totalToday(offers))}
        </Text>
        <ReorderButton compact catalog={catalog} list={list} />
      </View>
    </Card>
  );
}

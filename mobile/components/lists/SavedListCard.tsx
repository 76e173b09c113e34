import type { SavedList } from '@dental/core/api/lists';
import type { Catalog } from '@dental/core/catalog/catalog';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { listOffers, totalToday } from './list-offers';
import { ReorderButton } from './ReorderButton';
import { rememberList } from '@/data/lists';
import { useLocale } from '@/i18n/use-locale';
import { ListCard } from '@/components/cards/ListCard';

const PRODUCTS_PREVIEWED = 3;

interface SavedListCardProps {
  catalog: Catalog;
  list: SavedList;
  className?: string;
}

export function SavedListCard({ catalog, list, className }: SavedListCardProps): ReactElement {
  const locale = useLocale();
  const { t, name, price, dayAndMonth } = locale;
  const offers = listOffers(catalog, list.lines);

  function open(): void {
    rememberList(list);
    router.push(`/lists/${list.id}`);
  }

  return (
    <ListCard
      name={list.name}
      summary={locale.list([
        t('common.items', { count: list.lines.length }),
        dayAndMonth(list.lastUsed.date),
      ])}
      preview={locale.list(offers.slice(0, PRODUCTS_PREVIEWED).map(({ product }) => name(product)))}
      total={price(totalToday(offers))}
      action={<ReorderButton compact catalog={catalog} list={list} />}
      onPress={open}
      className={className}
    />
  );
}

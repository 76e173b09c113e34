import type { Order } from '@dental/core/api/orders';
import { OPEN_STATUSES } from '@dental/core/orders/status';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderCard } from '@/components/cards/OrderCard';
import { goToTab } from '@/components/cart/go-to-tab';
import { CardList } from '@/components/ui/CardList';
import { EmptyState, Loaded } from '@/components/ui/states';
import { Heading } from '@/components/ui/Text';
import { rememberOrder, useEndedOrders, useOpenOrders } from '@/data/orders';
import { useLocale } from '@/i18n/use-locale';

export const ORDER_TABS = ['all', 'open', 'collected', 'uncollected'] as const;
export type OrderTab = (typeof ORDER_TABS)[number];

/** A heading or an order. */
type Row = string | Order;

const NEAREST_TO_PICKUP_FIRST = [...OPEN_STATUSES].reverse();

function section(heading: string, orders: Order[]): Row[] {
  return orders.length > 0 ? [heading, ...orders] : [];
}

function openOrder(order: Order): void {
  rememberOrder(order);
  router.navigate(`/order/${order.id}`);
}

export function OrderList({ tab }: { tab: OrderTab }): ReactElement {
  const { t } = useLocale();
  const open = useOpenOrders();
  const ended = useEndedOrders(tab === 'all' || tab === 'open' ? 'ended' : tab);
  const endedOrders = ended.data ?? [];
  // The two lists are read apart, so for a moment an order that has just ended can be in both.
  const openOrders = (open.data ?? []).filter(({ id }) => !endedOrders.some((order) => order.id === id));
  const openRows = NEAREST_TO_PICKUP_FIRST.flatMap((status) =>
    section(
      t(`orders.group_${status}`),
      openOrders.filter((order) => order.status === status),
    ),
  );
  const { rows, sources } = {
    all: { rows: [...openRows, ...section(t('orders.past'), endedOrders)], sources: [open, ended] },
    open: { rows: openRows, sources: [open] },
    collected: { rows: endedOrders, sources: [ended] },
    uncollected: { rows: endedOrders, sources: [ended] },
  }[tab];
  const awaited = sources.find((source) => source.data === undefined);
  const hasMore = tab !== 'open' && ended.hasNextPage;
  const nextPage = { data: null, error: ended.isFetching ? null : ended.error, refetch: ended.fetchNextPage };
  const pending = awaited ?? (hasMore ? nextPage : undefined);

  if (rows.length === 0 && !pending)
    return (
      <EmptyState
        icon="receipt"
        title={t(tab === 'all' ? 'orders.empty' : 'orders.emptyGroup')}
        action={{ label: t('cart.browseKits'), onPress: () => goToTab('/kits') }}
      />
    );
  return (
    <CardList<Row>
      key={tab}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      onEndReached={() => hasMore && void ended.fetchNextPage({ cancelRefetch: false })}
      ListFooterComponent={pending && <Loaded query={pending}>{() => null}</Loaded>}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Heading>{item}</Heading>
        ) : (
          <OrderCard order={item} onPress={() => openOrder(item)} />
        )
      }
    />
  );
}

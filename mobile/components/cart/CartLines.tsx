import type { Catalog } from '@dental/core/catalog/catalog';
import { attentionFirst } from '@dental/core/orders/attention';
import { needsSizeCheck } from '@dental/core/orders/sizes';
import type { FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { LineList } from '@/components/ui/CardList';
import { setCartQty, useOwnSizes } from '@/data/cart';
import type { PricedCart, PricedLine } from '@/data/priced-cart';
import { CartLineCard } from './CartLineCard';
import { LineSheet } from './LineSheet';
import { useCartEdits } from './use-cart-edits';

export function CartLines({ catalog, cart }: { catalog: Catalog; cart: PricedCart }): ReactElement {
  const edits = useCartEdits();
  const sizes = useOwnSizes();
  const list = useRef<FlashListRef<PricedLine>>(null);
  const [openId, setOpenId] = useState<number>();
  const open = cart.lines.find((line) => line.variantId === openId);
  const oldPrices = new Map(cart.repriced.map((line) => [line.variantId, line.oldPrice]));

  // Whether each line that has been counted up or down was blocked before, since it must not move under the thumb.
  const [wasBlocked, setWasBlocked] = useState<Record<number, boolean | undefined>>({});
  const countsAsBlocked = (line: PricedLine): boolean =>
    wasBlocked[line.variantId] ?? line.available !== undefined;

  function count(line: PricedLine, qty: number): void {
    setWasBlocked({ ...wasBlocked, [line.variantId]: countsAsBlocked(line) });
    setCartQty(line.variantId, qty);
  }

  const { show } = useLocalSearchParams<{ show?: 'concerns' }>();
  if (show && Object.keys(wasBlocked).length > 0) setWasBlocked({});
  useEffect(() => {
    if (!show) return;
    list.current?.scrollToOffset({ offset: 0 });
    router.setParams({ show: undefined });
  }, [show]);

  return (
    <>
      <LineList
        ref={list}
        data={attentionFirst(cart.lines, [
          countsAsBlocked,
          (line) => oldPrices.has(line.variantId),
          (line) => needsSizeCheck(line, sizes),
        ])}
        keyExtractor={(line) => String(line.variantId)}
        renderItem={({ item }) => (
          <CartLineCard
            catalog={catalog}
            line={item}
            oldPrice={oldPrices.get(item.variantId)}
            onQty={(qty) => count(item, qty)}
            onOpen={() => setOpenId(item.variantId)}
          />
        )}
      />
      {open && (
        <LineSheet
          catalog={catalog}
          offer={open}
          onResize={(offer) => edits.resize(open, offer)}
          onRemove={() => edits.remove([open])}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}

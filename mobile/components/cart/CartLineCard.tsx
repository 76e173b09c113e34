import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { leftToRight } from '@dental/core/language';
import { hasOtherSizes, isWornKitLine, needsSizeCheck } from '@dental/core/orders/sizes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QuantityRow } from './QuantityRow';
import { ShortageHelp } from './ShortageHelp';
import { ChangeSizeButton, SizePicker } from './SizePicker';
import { useCartEdits } from './use-cart-edits';
import { openProduct } from '@/components/products/links';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { setCartQty, swapCartLine, useOwnSizes } from '@/data/cart';
import type { PricedLine } from '@/data/priced-cart';
import { useLocale } from '@/i18n/use-locale';
import { Card } from '@/components/cards/Card';
import { OfferSummary } from '@/components/products/OfferSummary';
import { Tappable } from '@/components/ui/Tappable';

export function CartLineCard({ catalog, line }: { catalog: Catalog; line: PricedLine }): ReactElement {
  const { t, name } = useLocale();
  const edits = useCartEdits();
  const { product, variant } = line;
  const isSizeUnchecked = needsSizeCheck(line, useOwnSizes());
  const sizes = { catalog, offer: line, onPick: (offer: Offer) => edits.resize(line, offer) };
  // A colour says nothing about the size, so the line changes and its question stays.
  const keepAsking = (offer: Offer): void => void swapCartLine(line.variantId, offer.variant.id);
  // Sold out is said first. Too few is said under the stepper, which must not move while it is tapped.
  const shortage = <ShortageHelp catalog={catalog} line={line} />;
  return (
    <Card>
      <View className="flex-row items-start">
        <Tappable role="button" onPress={() => openProduct(line)} className="flex-1 active:opacity-70">
          <OfferSummary product={product} variant={variant} />
        </Tappable>
        <IconButton
          icon="close"
          color="muted"
          label={t('common.remove', { name: name(product) })}
          onPress={() => edits.remove([line])}
          className="-me-3 -mt-3"
        />
      </View>
      {line.available === 0 && shortage}
      {isWornKitLine(line) ? (
        <Notice
          kind={isSizeUnchecked ? 'warning' : 'info'}
          message={t(isSizeUnchecked ? 'cart.checkSize' : 'cart.sizeSaved', {
            size: leftToRight(variant.label),
          })}
        >
          <SizePicker {...sizes} onPickColor={isSizeUnchecked ? keepAsking : undefined} />
        </Notice>
      ) : (
        product.personalSize && hasOtherSizes(line) && <ChangeSizeButton {...sizes} />
      )}
      {line.onSale && <QuantityRow line={line} onChange={(qty) => setCartQty(line.variantId, qty)} />}
      {Boolean(line.available) && shortage}
    </Card>
  );
}

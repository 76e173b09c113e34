import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { hasOtherSizes } from '@dental/core/orders/sizes';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { openProduct } from '@/components/products/links';
import { OfferSummary } from '@/components/products/OfferSummary';
import { VariantPicker } from '@/components/products/VariantPicker';
import { Button } from '@/components/ui/Button';
import { PanelRow } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/i18n/use-locale';

interface LineSheetProps {
  catalog: Catalog;
  offer: Offer;
  onResize: (offer: Offer) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** What a compact line has no room for. A range may take two taps, a colour and a size, so it waits for Save. */
export function LineSheet({ catalog, offer, onResize, onRemove, onClose }: LineSheetProps): ReactElement {
  const { t, price } = useLocale();
  const [pickedId, setPickedId] = useState(offer.variant.id);
  const picked = catalog.offerByVariantId.get(pickedId) ?? offer;
  const canResize = hasOtherSizes(offer);
  const closing = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet title={t(canResize ? 'cart.changeSize' : 'cart.item')} onClose={onClose}>
      <OfferSummary product={picked.product} variant={picked.variant} />
      {canResize && (
        <VariantPicker
          variants={offer.product.variants.filter((variant) => variant.active)}
          selectedId={pickedId}
          onSelect={setPickedId}
        />
      )}
      {picked.onSale && <PanelRow isTotal label={t('cart.price')} value={price(picked.price)} />}
      {canResize && <Button label={t('common.save')} onPress={closing(() => onResize(picked))} />}
      <View className="flex-row flex-wrap justify-around">
        {offer.product.active && (
          <Button
            compact
            look="link"
            label={t('cart.seeProduct')}
            onPress={closing(() => openProduct(picked))}
          />
        )}
        {onRemove && (
          <Button
            compact
            look="dangerLink"
            icon="trash-outline"
            label={t('cart.remove')}
            onPress={closing(onRemove)}
          />
        )}
      </View>
    </Sheet>
  );
}

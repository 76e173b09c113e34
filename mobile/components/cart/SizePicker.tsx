import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { leftToRight } from '@dental/core/language';
import { useState, type ReactElement } from 'react';
import { VariantPicker } from '@/components/products/VariantPicker';
import { Button } from '@/components/ui/Button';
import { PanelRow } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/i18n/use-locale';

interface SizePickerProps {
  catalog: Catalog;
  offer: Offer;
  onPick: (offer: Offer) => void;
}

export function SizePicker({
  catalog,
  offer,
  onPick,
  onPickColor = onPick,
}: SizePickerProps & { onPickColor?: (offer: Offer) => void }): ReactElement {
  const asOffer = (pick: (offer: Offer) => void) => (variantId: number) => {
    const picked = catalog.offerByVariantId.get(variantId);
    if (picked) pick(picked);
  };
  return (
    <VariantPicker
      variants={offer.product.variants.filter((variant) => variant.active)}
      selectedId={offer.variant.id}
      onSelect={asOffer(onPick)}
      onSelectFirst={asOffer(onPickColor)}
    />
  );
}

/** A range may take two taps, a colour and a size, so the sheet waits for Save. */
export function ChangeSizeButton({ catalog, offer, onPick }: SizePickerProps): ReactElement {
  const { t, name, price } = useLocale();
  const [picked, setPicked] = useState<Offer | null>(null);

  function save(chosen: Offer): void {
    setPicked(null);
    onPick(chosen);
  }

  return (
    <>
      <Button
        compact
        look="link"
        icon="swap-horizontal"
        label={t('cart.changeSize')}
        spokenLabel={t('cart.changeSizeOf', { name: name(offer.product) })}
        onPress={() => setPicked(offer)}
        className="-my-2 -ms-4 self-start"
      />
      {picked && (
        <Sheet title={name(offer.product)} onClose={() => setPicked(null)}>
          <SizePicker catalog={catalog} offer={picked} onPick={setPicked} />
          <PanelRow isTotal label={leftToRight(picked.variant.label)} value={price(picked.price)} />
          <Button label={t('common.save')} onPress={() => save(picked)} />
        </Sheet>
      )}
    </>
  );
}

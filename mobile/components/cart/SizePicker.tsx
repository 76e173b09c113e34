import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { useState, type ReactElement } from 'react';
import { VariantPicker } from '@/components/catalog/VariantPicker';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/i18n/use-locale';

interface SizePickerProps {
  catalog: Catalog;
  offer: Offer;
  onPick: (offer: Offer) => void;
}

export function SizePicker({ catalog, offer, onPick }: SizePickerProps): ReactElement {
  function pick(variantId: number): void {
    const picked = catalog.offerByVariantId.get(variantId);
    if (picked) onPick(picked);
  }

  return (
    <VariantPicker
      variants={offer.product.variants.filter((variant) => variant.active)}
      selectedId={offer.variant.id}
      onSelect={pick}
    />
  );
}

export function ChangeSizeButton({ catalog, offer, onPick }: SizePickerProps): ReactElement {
  const { t, name } = useLocale();
  const [isOpen, setOpen] = useState(false);

  function pick(picked: Offer): void {
    setOpen(false);
    onPick(picked);
  }

  return (
    <>
      <Button
        compact
        look="link"
        icon="swap-horizontal"
        label={t('cart.changeSize')}
        spokenLabel={t('cart.changeSizeOf', { name: name(offer.product) })}
        onPress={() => setOpen(true)}
        className="-my-2 -ms-4 self-start"
      />
      {isOpen && (
        <Sheet title={name(offer.product)} onClose={() => setOpen(false)}>
          <SizePicker catalog={catalog} offer={offer} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}

import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { variantsOnSale } from '@dental/core/catalog/shelves';
import { needsSize, type ReviewLine } from '@dental/core/list-reading/review';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { VariantPicker } from '@/components/products/VariantPicker';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { doubtsOf } from './doubts';
import { asWritten } from './review';

interface MendSheetProps {
  catalog: Catalog;
  line: ReviewLine;
  offer: Offer;
  onConfirm: (offer: Offer, qty: number) => void;
  onSearch: (qty: number) => void;
  onClose: () => void;
}

/** Mends one line: its size, its quantity, or the product itself. */
export function MendSheet({
  catalog,
  line,
  offer,
  onConfirm,
  onSearch,
  onClose,
}: MendSheetProps): ReactElement {
  const locale = useLocale();
  const { t, name, price } = locale;
  const variants = variantsOnSale(offer.product);
  const [chosen, setChosen] = useState(needsSize(line) && variants.length > 1 ? undefined : offer);
  const [qty, setQty] = useState(line.qty);
  const doubts = doubtsOf(locale, line);
  return (
    <Sheet title={name(offer.product)} onClose={onClose}>
      {line.rawText ? <Text tone="muted">{asWritten(line.rawText)}</Text> : null}
      {doubts.length > 0 && <Notice kind="warning" message={doubts.join('\n')} />}
      {variants.length > 1 && (
        <VariantPicker
          variants={variants}
          selectedId={chosen?.variant.id}
          onSelect={(id) => setChosen(catalog.offerByVariantId.get(id))}
        />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Stepper name={name(offer.product)} value={qty} onChange={setQty} />
        <Text bold tone="accent">
          {price((chosen ?? offer).price * qty)}
        </Text>
      </View>
      <Button label={t('scan.confirm')} disabled={!chosen} onPress={() => chosen && onConfirm(chosen, qty)} />
      <Button compact look="link" icon="search" label={t('scan.change')} onPress={() => onSearch(qty)} />
    </Sheet>
  );
}

import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { hasOtherSizes } from '@dental/core/orders/sizes';
import type { ReactElement } from 'react';
import { lineName, shortageOf } from '@/components/cart/line-words';
import { QuantityRow } from '@/components/cart/QuantityRow';
import { ChangeSizeButton } from '@/components/cart/SizePicker';
import type { DraftLine, LineEdit } from './use-kit-draft';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { rememberSize } from '@/data/cart';
import { useLocale } from '@/i18n/use-locale';
import { Card } from '@/components/cards/Card';
import { OfferSummary } from '@/components/products/OfferSummary';

interface KitLineCardProps {
  catalog: Catalog;
  line: DraftLine;
  onEdit: (change: LineEdit) => void;
}

export function KitLineCard({ catalog, line, onEdit }: KitLineCardProps): ReactElement {
  const locale = useLocale();
  const isIncluded = line.isTicked && line.onSale;

  function resize(offer: Offer): void {
    rememberSize(offer);
    onEdit({ variantId: offer.variant.id });
  }

  return (
    <Card>
      <Checkbox
        label={lineName(locale, line)}
        checked={isIncluded}
        disabled={!line.onSale}
        onChange={(isTicked) => onEdit({ isTicked })}
      >
        <OfferSummary product={line.product} variant={line.variant} />
      </Checkbox>
      {line.available !== undefined && (
        <Text size="detail" bold tone="danger">
          {shortageOf(locale, line)}
        </Text>
      )}
      {line.collected > 0 && (
        <Text size="detail" bold tone="deep">
          {locale.t('kits.collected', { qty: line.collected })}
        </Text>
      )}
      {line.isTicked && hasOtherSizes(line) && (
        <ChangeSizeButton catalog={catalog} offer={line} onPick={resize} />
      )}
      {isIncluded && <QuantityRow line={line} onChange={(qty) => onEdit({ qty })} />}
    </Card>
  );
}

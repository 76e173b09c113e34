import type { Catalog } from '@dental/core/catalog/catalog';
import type { Piastres } from '@dental/core/money';
import { hasOtherSizes, needsSizeCheck } from '@dental/core/orders/sizes';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Stepper';
import { useOwnSizes } from '@/data/cart';
import type { PricedLine } from '@/data/priced-cart';
import { useLocale } from '@/i18n/use-locale';
import { shortageOf } from './line-words';
import { OfferLineCard } from './OfferLineCard';
import { ShortageHelp } from './ShortageHelp';
import { SizeRow } from './SizeRow';
import { useCartEdits } from './use-cart-edits';

interface CartLineCardProps {
  catalog: Catalog;
  line: PricedLine;
  /** Given where the price has moved since the customer saw it. */
  oldPrice?: Piastres;
  onQty: (qty: number) => void;
  onOpen: () => void;
}

export function CartLineCard({ catalog, line, oldPrice, onQty, onOpen }: CartLineCardProps): ReactElement {
  const locale = useLocale();
  const { t, name, price } = locale;
  const edits = useCartEdits();
  const isSizeUnchecked = needsSizeCheck(line, useOwnSizes());
  const isGone = line.available === 0;
  return (
    <OfferLineCard
      line={line}
      onPress={onOpen}
      offersChoice={hasOtherSizes(line)}
      {...(isSizeUnchecked && { caption: undefined })}
      notes={[
        oldPrice !== undefined && {
          text: t('cart.repriced', { before: price(oldPrice), after: price(line.price) }),
          tone: 'danger',
        },
        isGone && { text: shortageOf(locale, line), tone: 'danger' },
      ]}
      control={
        isGone ? (
          <Button compact look="outline" label={t('cart.remove')} onPress={() => edits.remove([line])} />
        ) : (
          <Stepper
            name={name(line.product)}
            value={line.qty}
            onChange={onQty}
            onRemove={() => edits.remove([line])}
          />
        )
      }
    >
      {isSizeUnchecked && (
        <SizeRow catalog={catalog} offer={line} onPick={(offer) => edits.resize(line, offer)} />
      )}
      {line.available !== undefined && <ShortageHelp catalog={catalog} line={line} />}
    </OfferLineCard>
  );
}

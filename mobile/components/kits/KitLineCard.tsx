import { hasOtherSizes } from '@dental/core/orders/sizes';
import type { ReactElement } from 'react';
import { lineName, shortageOf } from '@/components/cart/line-words';
import { OfferLineCard } from '@/components/cart/OfferLineCard';
import { Stepper } from '@/components/ui/Stepper';
import { useLocale } from '@/i18n/use-locale';
import type { DraftLine, LineEdit } from './use-kit-draft';

interface KitLineCardProps {
  line: DraftLine;
  onEdit: (change: LineEdit) => void;
  onOpen: () => void;
}

export function KitLineCard({ line, onEdit, onOpen }: KitLineCardProps): ReactElement {
  const locale = useLocale();
  const { t, name } = locale;
  const isIncluded = line.isTicked && line.onSale;
  return (
    <OfferLineCard
      line={line}
      tick={{
        label: lineName(locale, line),
        checked: isIncluded,
        disabled: !line.onSale,
        onChange: (isTicked) => onEdit({ isTicked }),
      }}
      onPress={onOpen}
      offersChoice={hasOtherSizes(line)}
      notes={[
        line.available !== undefined && { text: shortageOf(locale, line), tone: 'danger' },
        line.collected > 0 && { text: t('kits.collected', { qty: line.collected }), tone: 'deep' },
      ]}
      control={
        line.onSale && (
          <Stepper
            name={name(line.product)}
            value={line.qty}
            onChange={(qty) => onEdit({ qty, isTicked: true })}
          />
        )
      }
    />
  );
}

import type { Piastres } from '@dental/core/money';
import type { DraftLine } from '@dental/core/orders/draft';
import type { ReactElement } from 'react';
import { LINE_PICTURE_SIZE, LineCard, type LineNote } from '@/components/cards/LineCard';
import { ProductPicture } from '@/components/products/ProductPicture';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Stepper } from '@/components/ui/Stepper';
import { useLocale, type Locale } from '@/i18n/use-locale';

interface DraftLineCardProps {
  line: DraftLine;
  /** The price at which the customer chose a new line, where it has moved since. */
  oldPrice?: Piastres;
  onChange: (qty: number) => void;
}

function changeNote({ t }: Locale, { qty, ordered }: DraftLine): LineNote | false {
  if (qty === ordered) return false;
  if (qty === 0) return { text: t('editOrder.takenOut'), tone: 'danger' };
  return { text: ordered === 0 ? t('editOrder.new') : t('editOrder.was', { qty: ordered }), tone: 'deep' };
}

export function DraftLineCard({ line, oldPrice, onChange }: DraftLineCardProps): ReactElement {
  const locale = useLocale();
  const { t, price } = locale;
  const { item, offer, qty, ordered, left, most, limit } = line;
  const [name, short] = [locale.name(item), qty - left];
  const remove = (): void => onChange(0);
  const limitNote = t(`editOrder.limit_${limit}`, { most: most - short });
  return (
    <LineCard
      name={name}
      details={[locale.label(item.label), item.brand]}
      picture={offer && <ProductPicture product={offer.product} size={LINE_PICTURE_SIZE} />}
      amount={price(line.price * left)}
      notes={[
        changeNote(locale, line),
        short > 0 && { text: t('orders.missing', { qty: short, asked: qty }), tone: 'danger' },
        oldPrice !== undefined && {
          text: t('checkout.oldToNew', { before: price(oldPrice), after: price(line.price) }),
          tone: 'danger',
        },
        qty > most
          ? { text: limitNote, tone: 'danger' }
          : qty === most && limit !== 'stock' && { text: limitNote, tone: 'muted' },
      ]}
      control={
        qty === 0 ? (
          <Button compact look="link" label={t('editOrder.putBack')} onPress={() => onChange(ordered)} />
        ) : left === 0 ? (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('common.remove', { name })}
            onPress={remove}
          />
        ) : (
          <Stepper
            name={name}
            value={left}
            max={Math.max(most, qty) - short}
            onChange={(units) => onChange(units + short)}
            onRemove={remove}
          />
        )
      }
    />
  );
}

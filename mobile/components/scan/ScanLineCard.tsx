import type { Offer } from '@dental/core/catalog/catalog';
import { needsSize, tagOf, type ReviewLine } from '@dental/core/list-reading/review';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineCard } from '@/components/cards/LineCard';
import { brandBeside } from '@/components/cart/line-words';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useStock } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { doubtsOf } from './doubts';
import { asWritten } from './review';

const TAG_COLORS = { sure: 'success', check: 'warning', notFound: 'muted' } as const;
/** A longer row, such as a paragraph of items, is shown by the part that this line came from. */
const LONGEST_SHOWN = 70;

interface ScanLineCardProps {
  line: ReviewLine;
  offer: Offer | undefined;
  onTick: () => void;
  onEdit: () => void;
  onRemove: () => void;
}

export function ScanLineCard({ line, offer, onTick, onEdit, onRemove }: ScanLineCardProps): ReactElement {
  const locale = useLocale();
  const { t, number, label } = locale;
  const stock = useStock(offer?.variant.id ?? 0);
  const tag = tagOf(line);
  const written = line.rawText.length > LONGEST_SHOWN ? line.query : line.rawText;
  const name = written || (offer ? locale.name(offer.product) : line.rawText);
  const times = `×${number(line.qty)}`;

  const corner = <Pill label={t(`scan.${tag}`)} color={TAG_COLORS[tag]} />;
  const control = (
    <View className="flex-row items-center">
      {offer ? (
        <Tappable
          role="button"
          aria-label={`${times} ${t('scan.changeLine', { name })}`}
          onPress={onEdit}
          className="min-h-touch min-w-touch flex-row items-center justify-center gap-1 active:opacity-60"
        >
          <Text bold tone="deep">
            {times}
          </Text>
          <Icon name="pencil" size={16} />
        </Tappable>
      ) : (
        <IconButton icon="search" label={t('scan.searchLine', { name })} onPress={onEdit} />
      )}
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('common.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
  if (!offer) {
    const caption = line.query && line.query !== written ? asWritten(written) : undefined;
    return (
      <LineCard
        name={asWritten(line.query || name)}
        caption={caption}
        onPress={onEdit}
        corner={corner}
        control={control}
      />
    );
  }
  const hasSize = !needsSize(line);
  const price = locale.price(offer.price);
  return (
    <LineCard
      name={locale.name(offer.product)}
      details={[hasSize ? label(offer.variant.label) : '', brandBeside(locale, offer.product)]}
      caption={asWritten(written)}
      notes={[
        ...doubtsOf(locale, line).map((text) => ({ text, tone: 'ink' as const })),
        hasSize &&
          (stock === 0 || !offer.onSale
            ? { text: t('browse.outOfStock'), tone: 'danger' }
            : { text: line.qty > 1 ? t('cart.each', { price }) : price, tone: 'deep' }),
      ]}
      tick={{ label: t('scan.include', { name }), checked: line.isConfirmed, onChange: onTick }}
      corner={corner}
      control={control}
    />
  );
}

import type { Offer } from '@dental/core/catalog/catalog';
import { tagOf, type ReviewLine } from '@dental/core/scan-review';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { OfferSummary } from '@/components/products/OfferSummary';
import { StockBadge } from '@/components/products/StockBadge';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

const TAG_COLORS = { sure: 'success', check: 'warning', notFound: 'muted' } as const;

interface ScanLineCardProps {
  line: ReviewLine;
  offer: Offer | undefined;
  onChange: (line: ReviewLine) => void;
  onSearch: () => void;
  onRemove: () => void;
}

export function ScanLineCard({ line, offer, onChange, onSearch, onRemove }: ScanLineCardProps): ReactElement {
  const { t, price } = useLocale();
  const { rawText: name } = line;
  const tag = tagOf(line);
  return (
    <Card>
      <View className="-mt-2 flex-row items-center gap-2">
        <Text size="detail" tone="muted" className="flex-1">
          {/* Isolated, so that it keeps its own direction in either language. */}
          {`\u2068${name}\u2069`}
        </Text>
        <Pill label={t(`scan.${tag}`)} color={TAG_COLORS[tag]} />
        <IconButton
          icon="trash-outline"
          color="danger"
          className="-me-2"
          label={t('common.remove', { name })}
          onPress={onRemove}
        />
      </View>
      {offer && (
        <Checkbox
          label={t('scan.include', { name })}
          checked={line.isConfirmed}
          onChange={(isConfirmed) => onChange({ ...line, isConfirmed })}
        >
          <OfferSummary product={offer.product} variant={offer.variant}>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <StockBadge variantId={offer.variant.id} />
              <Text bold tone="deep">
                {price(offer.price * line.qty)}
              </Text>
            </View>
          </OfferSummary>
        </Checkbox>
      )}
      {offer && line.isQtyDoubtful && (
        <Text size="detail" bold>
          {t('scan.checkQty')}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {offer && (
          <Stepper
            name={name}
            value={line.qty}
            onChange={(qty) => onChange({ ...line, qty, isQtyDoubtful: false })}
          />
        )}
        <Button
          compact
          look="outline"
          icon="search"
          label={t(offer ? 'scan.change' : 'scan.search')}
          spokenLabel={t(offer ? 'scan.changeLine' : 'scan.searchLine', { name })}
          onPress={onSearch}
        />
      </View>
    </Card>
  );
}

import type { ManagedProduct } from '@dental/core/api/admin';
import type { Variant } from '@dental/core/api/catalog';
import type { StockLevel } from '@dental/core/api/stock';
import { leftToRight } from '@dental/core/language';
import { fromDecimal } from '@dental/core/money';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Panel } from '@/components/ui/Panel';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { ManagedProductCard } from './ManagedProductCard';
import { StockSheet, type StockAction } from './StockSheet';

const FIGURES = ['onHand', 'reserved', 'stock'] as const;

interface StockPanelProps {
  variant: Variant;
  level?: StockLevel;
  onAction: (action: StockAction) => void;
}

function StockPanel({ variant, level, onAction }: StockPanelProps): ReactElement {
  const { t, number, label, price, list } = useLocale();
  const isPriced = fromDecimal(variant.priceEgp) > 0;
  return (
    <Panel>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text bold>{label(variant.label) || leftToRight(variant.sku)}</Text>
          <Text size="detail" tone="muted">
            {list(
              [variant.label && leftToRight(variant.sku), isPriced ? price(variant.priceEgp) : ''].filter(
                Boolean,
              ),
            )}
          </Text>
        </View>
        {!variant.active && <Pill color="muted" label={t(isPriced ? 'admin.inactive' : 'admin.noPrice')} />}
      </View>
      <View className="flex-row rounded-box bg-band py-2">
        {FIGURES.map((figure) => (
          <View key={figure} accessible className="flex-1">
            <Text center size="caption" tone="muted">
              {t(`admin.${figure}`)}
            </Text>
            <Text center size="heading" tone={figure === 'stock' ? 'deep' : 'ink'}>
              {number(level?.[figure] ?? 0)}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-row gap-2">
        {(['receive', 'count'] as const).map((action) => (
          <Button
            key={action}
            compact
            look="outline"
            label={t(`admin.${action}`)}
            spokenLabel={`${t(`admin.${action}`)} ${variant.sku}`}
            onPress={() => onAction(action)}
            className="flex-1"
          />
        ))}
      </View>
    </Panel>
  );
}

export function StockList({ product }: { product: ManagedProduct }): ReactElement {
  const [open, setOpen] = useState<{ variant: Variant; action: StockAction } | null>(null);
  const levels = new Map(product.stock.map((level) => [level.variantId, level]));
  return (
    <>
      <CardList
        data={product.variants}
        extraData={product.stock}
        keyExtractor={({ id }) => String(id)}
        ListHeaderComponent={<ManagedProductCard product={product} className="mb-gap" />}
        renderItem={({ item: variant }) => (
          <StockPanel
            variant={variant}
            level={levels.get(variant.id)}
            onAction={(action) => setOpen({ variant, action })}
          />
        )}
      />
      {open && (
        <StockSheet
          {...open}
          onHand={levels.get(open.variant.id)?.onHand ?? 0}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}

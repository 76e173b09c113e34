import type { Variant } from '@dental/core/api/catalog';
import { variantAlong, variantAxes } from '@dental/core/catalog/variant-axes';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Choice, Choices } from '@/components/ui/Choice';
import { Divider } from '@/components/ui/Panel';
import { useStockLevels } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';

const SHOWN_AT_FIRST = 16;

interface VariantPickerProps {
  variants: readonly Variant[];
  selectedId: number | null | undefined;
  onSelect: (variantId: number) => void;
}

/** A box for each size or shade. A long range becomes two short choices where its labels allow, or else folds. */
export function VariantPicker({ variants, selectedId, onSelect }: VariantPickerProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const levels = useStockLevels();
  const [isUnfolded, setUnfolded] = useState(false);
  const axes = variants.length > SHOWN_AT_FIRST ? variantAxes(variants) : null;

  function box(key: string | number, label: string, variantId: number | undefined): ReactElement {
    return (
      <Choice
        key={key}
        label={locale.label(label)}
        detail={levels[variantId ?? 0] === 0 ? t('browse.outOfStock') : undefined}
        selected={variantId === selectedId}
        onPress={() => variantId !== undefined && onSelect(variantId)}
      />
    );
  }

  if (axes) {
    const row = (axis: 0 | 1): ReactElement[] =>
      axes.values[axis].map((value) => box(value, value, variantAlong(axes, selectedId, axis, value)));
    return (
      <View className="gap-gap">
        <Choices label={t('browse.variant')}>{row(0)}</Choices>
        <Divider />
        <Choices label={t('browse.variantDetail')}>{row(1)}</Choices>
      </View>
    );
  }

  const shown = variants.filter(({ id }, index) => isUnfolded || index < SHOWN_AT_FIRST || id === selectedId);
  return (
    <View className="gap-1">
      <Choices label={t('browse.variant')}>
        {shown.map(({ id, label, sku }) => box(id, label || sku, id))}
      </Choices>
      {shown.length < variants.length && (
        <Button
          compact
          look="link"
          icon="chevron-down"
          label={t('browse.showAll', { all: variants.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </View>
  );
}

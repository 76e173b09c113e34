import { parseWholeNumber } from '@dental/core/digits';
import { MAX_QTY } from '@dental/core/orders/lines';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { feelTap } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface StepperProps {
  /** What is being counted, for screen readers. */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  /** Turns the minus into a bin at the minimum. */
  onRemove?: () => void;
}

export function Stepper({
  name,
  value,
  onChange,
  min = 1,
  max = MAX_QTY,
  onRemove,
}: StepperProps): ReactElement {
  const { t, number } = useLocale();
  const [isBlank, setBlank] = useState(false);

  function step(by: number): void {
    feelTap();
    setBlank(false);
    onChange(value + by);
  }

  function type(text: string): void {
    const typed = parseWholeNumber(text);
    setBlank(typed === null || typed < min);
    if (typed !== null && typed >= min) onChange(Math.min(typed, max));
  }

  return (
    <View className="flex-row items-center rounded-full border border-line bg-page">
      {onRemove && value <= min ? (
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('common.remove', { name })}
          onPress={onRemove}
        />
      ) : (
        <IconButton
          icon="remove"
          label={t('common.decrease', { name })}
          disabled={value <= min}
          // The bin is about to take this button's place.
          repeats={!onRemove || value > min + 1}
          onPress={() => step(-1)}
        />
      )}
      <Input
        aria-label={t('common.quantityOf', { name })}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.5}
        maxLength={String(max).length}
        value={isBlank ? '' : number(value)}
        onChangeText={type}
        onBlur={() => setBlank(false)}
        className="h-touch w-touch p-0"
        style={{ textAlign: 'center' }}
      />
      <IconButton
        icon="add"
        label={t('common.increase', { name })}
        disabled={value >= max}
        repeats
        onPress={() => step(1)}
      />
    </View>
  );
}

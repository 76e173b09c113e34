import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChoiceProps {
  label: string;
  /** A smaller second line. */
  detail?: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  className?: string;
}

/** An outlined box, one of several of which one is chosen. */
export function Choice({
  label,
  detail,
  selected,
  onPress,
  disabled,
  className = '',
}: ChoiceProps): ReactElement {
  const box = selected ? 'border-accent bg-accent' : disabled ? 'border-band bg-band' : 'border-line bg-page';
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-touch min-w-touch items-center justify-center rounded-box border px-3 py-1 active:opacity-70 ${box} ${className}`}
    >
      <Text center size="detail" bold={!disabled} tone={selected ? 'page' : disabled ? 'muted' : 'ink'}>
        {label}
      </Text>
      {detail ? (
        <Text center size="caption" tone={selected ? 'page' : 'muted'}>
          {detail}
        </Text>
      ) : null}
    </Tappable>
  );
}

export function Choices({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {children}
    </View>
  );
}

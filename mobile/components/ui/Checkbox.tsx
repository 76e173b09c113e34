import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  /** Shown in place of the label. */
  children?: ReactNode;
  className?: string;
}

export function Checkbox({
  label,
  checked,
  onChange,
  disabled,
  children,
  className = '',
}: CheckboxProps): ReactElement {
  return (
    <Tappable
      repeats
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className={`min-h-touch flex-row items-center gap-gap active:opacity-70 ${className}`}
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={26} color={disabled ? 'glow' : 'accent'} />
      <View className="flex-1">{children ?? <Text>{label}</Text>}</View>
    </Tappable>
  );
}

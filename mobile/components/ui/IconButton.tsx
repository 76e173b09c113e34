import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-60 ${className}`}
    >
      <Icon name={icon} size={22} color={disabled ? 'glow' : color} />
    </Pressable>
  );
}

import type { ReactElement } from 'react';
import type { ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  /** As for `Tappable`. */
  repeats?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
  repeats,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-60 ${className}`}
    >
      <Icon name={icon} size={22} color={disabled ? 'glow' : color} />
    </Tappable>
  );
}

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  primary: { box: 'bg-accent', tone: 'page' },
  outline: { box: 'border border-accent bg-page', tone: 'deep' },
  light: { box: 'bg-page', tone: 'deep' },
  link: { box: '', tone: 'deep' },
  danger: { box: 'bg-danger', tone: 'page' },
  dangerLink: { box: '', tone: 'danger' },
} as const;
const DISABLED = { box: 'border border-line bg-band', tone: 'muted' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** For screen readers, where the label alone would be ambiguous. */
  spokenLabel?: string;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  spokenLabel,
  compact,
  disabled,
  busy,
  className = '',
}: ButtonProps): ReactElement {
  const style = LOOKS[look];
  const { box, tone } = disabled ? { ...DISABLED, box: style.box && DISABLED.box } : style;
  return (
    <Tappable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full active:opacity-70 ${compact ? 'min-h-touch px-4' : 'min-h-[52px] px-6'} ${box} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} color={tone} />
      )}
      <Text bold center tone={tone} size={compact ? 'detail' : 'body'} className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}

import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface MenuRowProps {
  icon: IconName;
  label: string;
  value?: string;
  onPress: () => void;
  /** Signing out and deleting are red. */
  isLeaving?: boolean;
}

export function MenuRow({ icon, label, value, onPress, isLeaving }: MenuRowProps): ReactElement {
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-h-touch flex-row items-center gap-gap active:opacity-60"
    >
      <Icon name={icon} color={isLeaving ? 'danger' : 'accent'} />
      <Text tone={isLeaving ? 'danger' : 'ink'} className="flex-1">
        {label}
      </Text>
      {value ? (
        <Text size="detail" tone="muted">
          {value}
        </Text>
      ) : null}
      {!isLeaving && <Icon name="chevron-forward" size={20} />}
    </Tappable>
  );
}

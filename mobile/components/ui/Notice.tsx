import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  info: { box: 'bg-band', icon: 'information-circle', color: 'deep' },
  warning: { box: 'bg-warning-tint', icon: 'warning', color: 'warning' },
  error: { box: 'bg-danger-tint', icon: 'alert-circle', color: 'danger' },
} as const;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  message: string;
  /** The way forward, usually a compact button. */
  children?: ReactNode;
}

export function Notice({ kind = 'info', message, children }: NoticeProps): ReactElement {
  const { box, icon, color } = KINDS[kind];
  return (
    <View role={kind === 'info' ? 'status' : 'alert'} className={`gap-2 rounded-box p-gap ${box}`}>
      <View className="flex-row gap-2">
        <Icon name={icon} size={20} color={color} />
        <Text size="detail" className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

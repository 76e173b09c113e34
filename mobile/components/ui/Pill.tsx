import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const FILLS = {
  info: 'bg-info',
  warning: 'bg-warning',
  success: 'bg-success',
  danger: 'bg-danger',
  deep: 'bg-deep',
  muted: 'bg-muted',
};

export type PillColor = keyof typeof FILLS;

export function Pill({ label, color }: { label: string; color: PillColor }): ReactElement {
  return (
    <View className={`rounded-full px-3 py-0.5 ${FILLS[color]}`}>
      <Text size="caption" tone="page" bold>
        {label}
      </Text>
    </View>
  );
}

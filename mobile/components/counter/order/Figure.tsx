import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** An amount that can be read from across the counter. */
export function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View
      role="status"
      className="flex-row flex-wrap items-center justify-between gap-x-gap rounded-card bg-card px-padding py-2"
    >
      <Text bold>{label}</Text>
      <Text size="display" tone="deep" className="shrink">
        {/* With large text the currency takes a line of its own, and the number stays whole. */}
        {value.replace('\u00a0', ' ')}
      </Text>
    </View>
  );
}

import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';

export function UnitsRow({
  hint,
  ...stepper
}: ComponentProps<typeof Stepper> & { hint?: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-gap">
      <View className="flex-1">
        <Text bold>{stepper.name}</Text>
        {hint ? (
          <Text size="detail" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <Stepper {...stepper} />
    </View>
  );
}

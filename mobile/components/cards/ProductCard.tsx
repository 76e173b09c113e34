import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

interface ProductCardProps {
  picture: ReactNode;
  name: string;
  details: string;
  price: string;
  badge: ReactNode;
  /** A control over the bottom end corner. */
  corner?: ReactNode;
  onPress: () => void;
}

export function ProductCard({
  picture,
  name,
  details,
  price,
  badge,
  corner,
  onPress,
}: ProductCardProps): ReactElement {
  return (
    <View>
      <Tappable
        role="button"
        onPress={onPress}
        className="flex-row items-center gap-gap rounded-card border border-line bg-card p-gap active:opacity-70"
      >
        {picture}
        <View className="flex-1">
          <Text bold>{name}</Text>
          <Text size="detail" tone="muted">
            {details}
          </Text>
          <View className="min-h-touch justify-end pe-touch">
            <Text bold tone="deep">
              {price}
            </Text>
            {badge}
          </View>
        </View>
      </Tappable>
      {corner}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { Card } from './Card';

interface ListCardProps {
  name: string;
  summary: string;
  /** The first few products. */
  preview: string;
  total: string;
  action: ReactNode;
  onPress: () => void;
  className?: string;
}

export function ListCard({
  name,
  summary,
  preview,
  total,
  action,
  onPress,
  className,
}: ListCardProps): ReactElement {
  return (
    <Card className={className}>
      <Tappable role="button" onPress={onPress} className="grow flex-row gap-2 active:opacity-70">
        <View className="flex-1">
          <Text bold numberOfLines={2}>
            {name}
          </Text>
          <Text size="detail" tone="muted">
            {summary}
          </Text>
          <Text size="detail" tone="muted" numberOfLines={1}>
            {preview}
          </Text>
        </View>
        <Icon name="chevron-forward" size={20} color="deep" />
      </Tappable>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text bold tone="deep">
          {total}
        </Text>
        {action}
      </View>
    </Card>
  );
}

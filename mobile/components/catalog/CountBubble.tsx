import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

/** A count on the corner of a round button. */
export function CountBubble({ count }: { count: number }): ReactElement | null {
  const { number } = useLocale();
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute -top-1 end-0 min-w-[18px] rounded-full bg-danger px-1"
    >
      <Text bold center size="caption" tone="page">
        {number(count)}
      </Text>
    </View>
  );
}

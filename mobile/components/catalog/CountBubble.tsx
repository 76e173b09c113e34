import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

interface CountBubbleProps {
  count: number;
  /** Where it sits in its parent; by default on the corner of a round button. */
  className?: string;
}

export function CountBubble({ count, className = '-top-1 end-0' }: CountBubbleProps): ReactElement | null {
  const { number } = useLocale();
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`pointer-events-none absolute min-w-[18px] rounded-full bg-danger px-1 ${className}`}
    >
      <Text bold center size="caption" tone="page" maxFontSizeMultiplier={1.15}>
        {number(count)}
      </Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

interface DayStepperProps {
  date: string;
  /** The days that the arrows lead to; an arrow without one is disabled. */
  before: string | undefined;
  after: string | undefined;
  onChange: (date: string | undefined) => void;
}

export function DayStepper({ date, before, after, onChange }: DayStepperProps): ReactElement {
  const { t, day } = useLocale();
  return (
    <View className="flex-row items-center rounded-full border border-line bg-page">
      <IconButton
        icon="chevron-back"
        label={t('closing.dayBefore')}
        disabled={!before}
        onPress={() => onChange(before)}
      />
      <Text bold center className="flex-1">
        {day(date)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('closing.dayAfter')}
        disabled={!after}
        onPress={() => onChange(after)}
      />
    </View>
  );
}

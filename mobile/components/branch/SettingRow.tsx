import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

interface SettingRowProps {
  label: string;
  value: string;
  onPress: () => void;
}

export function SettingRow({ label, value, onPress }: SettingRowProps): ReactElement {
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-h-touch flex-row items-center gap-gap active:opacity-60"
    >
      <Text bold size="detail" className="min-w-[25%] flex-1">
        {label}
      </Text>
      <Text size="detail" tone="muted" className="shrink">
        {value}
      </Text>
      <Icon name="chevron-forward" size={20} />
    </Tappable>
  );
}

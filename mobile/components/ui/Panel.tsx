import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, Text } from './Text';

export function Panel({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2 rounded-card border border-line bg-page p-padding">
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </View>
  );
}

interface PanelRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function PanelRow({ label, value, isTotal = false }: PanelRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-gap">
      <Text bold size={isTotal ? 'body' : 'detail'} className="shrink">
        {label}
      </Text>
      <Text size={isTotal ? 'heading' : 'detail'} tone={isTotal ? 'accent' : 'muted'} className="shrink">
        {value}
      </Text>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-line" />;
}

import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface UnderlineTabProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function UnderlineTab({ label, selected, onPress }: UnderlineTabProps): ReactElement {
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      className={`min-h-touch min-w-touch grow justify-center border-b-2 px-2 py-1 active:opacity-70 ${selected ? 'border-accent' : 'border-transparent'}`}
    >
      <Text center size="detail" bold={selected} tone={selected ? 'accent' : 'muted'}>
        {label}
      </Text>
    </Tappable>
  );
}

interface UnderlineTabsProps<Value> {
  tabs: { value: Value; label: string }[];
  selected: Value;
  onSelect: (value: Value) => void;
}

export function UnderlineTabs<Value extends string | number>({
  tabs,
  selected,
  onSelect,
}: UnderlineTabsProps<Value>): ReactElement {
  return (
    <View className="border-b border-band">
      {/* Scrolls only where large text leaves the labels no room. */}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View role="tablist" className="grow flex-row px-gap">
          {tabs.map(({ value, label }) => (
            <UnderlineTab
              key={value}
              label={label}
              selected={value === selected}
              onPress={() => onSelect(value)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

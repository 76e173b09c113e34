import type { Category } from '@dental/core/api/catalog';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Drawing } from '@/components/drawings/Drawing';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

export function GroupDisc({ group, onPress }: { group: Category; onPress: () => void }): ReactElement {
  return (
    <Tappable role="button" onPress={onPress} className="items-center gap-1 pb-gap active:opacity-70">
      <View className="h-disc w-disc items-center justify-center rounded-full border border-line bg-card">
        <Drawing name={group.icon} size={44} color="deep" />
      </View>
      <Text center size="caption" className="max-w-full">
        {useLocale().name(group)}
      </Text>
    </Tappable>
  );
}

import type { Group } from '@dental/core/catalog/shelves';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Drawing } from '@/components/drawings/Drawing';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { UnderlineTab } from '@/components/ui/UnderlineTabs';
import { useLocale } from '@/i18n/use-locale';
import { TabStrip } from './TabStrip';

interface CategoryBarProps {
  groups: Group[];
  group: Group;
  /** One of the group's shelves, or the group itself for all of them. */
  selectedId: number;
  onSelect: (categoryId: number) => void;
}

export function CategoryBar({ groups, group, selectedId, onSelect }: CategoryBarProps): ReactElement {
  const { t, name } = useLocale();
  return (
    <View className="gap-1 border-b border-band pb-1">
      <TabStrip
        label={t('browse.groups')}
        categories={groups}
        selectedId={group.id}
        renderTab={(tab, selected) => (
          <UnderlineTab label={name(tab)} selected={selected} onPress={() => onSelect(tab.id)} />
        )}
      />
      <TabStrip
        key={group.id}
        label={t('browse.shelves')}
        categories={[group, ...group.shelves.filter(({ id }) => id !== group.id)]}
        selectedId={selectedId}
        renderTab={(tab, selected) => (
          <Tappable
            role="tab"
            aria-selected={selected}
            onPress={() => onSelect(tab.id)}
            className="min-h-touch justify-center active:opacity-70"
          >
            <View
              className={`flex-row items-center gap-1 rounded-full px-3 py-1.5 ${selected ? 'bg-accent' : 'bg-band'}`}
            >
              <Drawing name={tab.icon} size={22} color={selected ? 'page' : 'deep'} />
              <Text bold size="detail" tone={selected ? 'page' : 'deep'}>
                {tab === group ? t('search.all') : name(tab)}
              </Text>
            </View>
          </Tappable>
        )}
      />
    </View>
  );
}

import type { Catalog } from '@dental/core/catalog/catalog';
import { groupsOf } from '@dental/core/catalog/shelves';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GroupDisc } from '@/components/cards/GroupDisc';
import { openCategory } from '@/components/products/links';
import { EvenGrid } from '@/components/ui/EvenGrid';
import { EmptyState } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

export const CategoryGrid = memo(function CategoryGrid({ catalog }: { catalog: Catalog }): ReactElement {
  const { t, name } = useLocale();
  const groups = groupsOf(catalog);
  if (groups.length === 0)
    return <EmptyState icon="storefront" title={t('home.emptyShop')} message={t('home.emptyShopHint')} />;
  const ruler = (
    <Text size="caption" className="min-w-disc">
      {groups.flatMap((group) => name(group).split(' ')).join('\n')}
    </Text>
  );
  return (
    <View className="gap-gap">
      <Heading>{t('home.categories')}</Heading>
      <View className="-mx-3 -mb-gap">
        <EvenGrid columns={[4, 3, 2]} gap={4} ruler={ruler}>
          {groups.map((group) => (
            <GroupDisc key={group.id} group={group} onPress={() => openCategory(group.id)} />
          ))}
        </EvenGrid>
      </View>
    </View>
  );
});

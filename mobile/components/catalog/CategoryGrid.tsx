import type { Catalog } from '@dental/core/catalog/catalog';
import { groupsOf } from '@dental/core/catalog/shelves';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GroupDisc } from '@/components/cards/GroupDisc';
import { EmptyState } from '@/components/ui/states';
import { Heading } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

export const CategoryGrid = memo(function CategoryGrid({ catalog }: { catalog: Catalog }): ReactElement {
  const { t } = useLocale();
  const groups = groupsOf(catalog);
  if (groups.length === 0)
    return <EmptyState icon="storefront" title={t('home.emptyShop')} message={t('home.emptyShopHint')} />;
  return (
    <View className="gap-gap">
      <Heading>{t('home.categories')}</Heading>
      <View className="-mx-2 flex-row flex-wrap gap-y-gap">
        {groups.map((group) => (
          <GroupDisc key={group.id} group={group} />
        ))}
      </View>
    </View>
  );
});

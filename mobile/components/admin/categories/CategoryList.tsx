import type { Category } from '@dental/core/api/catalog';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Drawing } from '@/components/drawings/Drawing';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Icon } from '@/components/ui/Icon';
import { Divider, Panel } from '@/components/ui/Panel';
import { EmptyState } from '@/components/ui/states';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

function CategoryRow({ category }: { category: Category }): ReactElement {
  return (
    <Tappable
      role="button"
      onPress={() => router.push(`/admin/edit-category?id=${category.id}`)}
      className="min-h-touch flex-row items-center gap-gap active:opacity-60"
    >
      <Drawing name={category.icon} size={36} />
      <Text bold={category.parentId === null} className="flex-1">
        {useLocale().name(category)}
      </Text>
      <Icon name="chevron-forward" size={20} />
    </Tappable>
  );
}

export function CategoryList({ categories }: { categories: Category[] }): ReactElement {
  const { t, name } = useLocale();
  if (categories.length === 0) return <EmptyState icon="albums" title={t('admin.noCategories')} />;
  return (
    <CardList
      data={categories.filter(({ parentId }) => parentId === null)}
      extraData={categories}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item: group }) => (
        <Panel>
          <CategoryRow category={group} />
          <Divider />
          {categories
            .filter(({ parentId }) => parentId === group.id)
            .map((shelf) => (
              <CategoryRow key={shelf.id} category={shelf} />
            ))}
          <Button
            compact
            look="link"
            icon="add"
            label={t('admin.newShelf')}
            spokenLabel={`${t('admin.newShelf')}: ${name(group)}`}
            onPress={() => router.push(`/admin/edit-category?group=${group.id}`)}
          />
        </Panel>
      )}
    />
  );
}

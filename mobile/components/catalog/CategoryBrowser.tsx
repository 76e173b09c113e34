import type { Catalog } from '@dental/core/catalog/catalog';
import { groupsOf } from '@dental/core/catalog/shelves';
import { useMemo, type ReactElement } from 'react';
import { CategoryBar } from './CategoryBar';
import { NotInCatalog } from '@/components/products/NotInCatalog';
import { ShelfList } from './ShelfList';

interface CategoryBrowserProps {
  catalog: Catalog;
  categoryId: number;
  onSelect: (categoryId: number) => void;
}

export function CategoryBrowser({ catalog, categoryId, onSelect }: CategoryBrowserProps): ReactElement {
  const groups = groupsOf(catalog);
  const group = groups.find(
    ({ id, shelves }) => id === categoryId || shelves.some((shelf) => shelf.id === categoryId),
  );
  const shelves = useMemo(
    () => group?.shelves.filter(({ id }) => categoryId === group.id || categoryId === id) ?? [],
    [group, categoryId],
  );
  if (!group) return <NotInCatalog />;
  return (
    <>
      <CategoryBar groups={groups} group={group} selectedId={categoryId} onSelect={onSelect} />
      <ShelfList key={categoryId} catalog={catalog} shelves={shelves} />
    </>
  );
}

import type { SavedList } from '@dental/core/api/lists';
import type { Catalog } from '@dental/core/catalog/catalog';
import type { ReactElement } from 'react';
import { useAddToCart } from '@/components/cart/use-add-to-cart';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/i18n/use-locale';

interface ReorderButtonProps {
  catalog: Catalog;
  list: SavedList;
  compact?: boolean;
}

export function ReorderButton({ catalog, list, compact }: ReorderButtonProps): ReactElement {
  const { t } = useLocale();
  const addToCart = useAddToCart(catalog);
  return (
    <Button
      compact={compact}
      icon="repeat"
      label={t('lists.reorder')}
      spokenLabel={t('lists.reorderNamed', { name: list.name })}
      onPress={() => addToCart(list.lines, 'reorder')}
    />
  );
}

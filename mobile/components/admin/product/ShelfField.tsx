import type { Catalog } from '@dental/core/catalog/catalog';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/i18n/use-locale';
import { CategoryChoices } from '../categories/CategoryChoices';
import type { ProductDraft } from './product-draft';
import type { Form } from '../form/use-form';

export function ShelfField({ form, catalog }: { form: Form<ProductDraft>; catalog: Catalog }): ReactElement {
  const { t, name } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const shelf = catalog.categoryById.get(form.draft.categoryId ?? 0);
  return (
    <Labelled label={t('admin.shelf')} hint={shelf ? undefined : t('admin.shelfHint')}>
      <Button
        look="outline"
        icon="albums-outline"
        disabled={catalog.categories.length === 0}
        label={shelf ? name(shelf) : t('admin.chooseShelf')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('admin.chooseShelf')} onClose={() => setOpen(false)}>
          {catalog.categories
            .filter(({ parentId }) => parentId === null)
            .map((group) => (
              <CategoryChoices
                key={group.id}
                label={name(group)}
                categories={catalog.categories.filter(({ parentId }) => parentId === group.id)}
                selectedId={shelf?.id}
                onSelect={(categoryId) => {
                  form.change({ categoryId });
                  setOpen(false);
                }}
              />
            ))}
        </Sheet>
      )}
    </Labelled>
  );
}

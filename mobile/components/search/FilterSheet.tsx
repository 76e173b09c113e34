import type { Catalog } from '@dental/core/catalog/catalog';
import { groupsOf } from '@dental/core/catalog/shelves';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Choice, Choices } from '@/components/ui/Choice';
import { Labelled } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { NO_FILTERS, useSearchResults, type SearchFilters } from '@/data/search';
import { useLocale } from '@/i18n/use-locale';

interface FacetProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selected: Value | undefined;
  onSelect: (value: Value | undefined) => void;
}

function Facet<Value>({ label, options, selected, onSelect }: FacetProps<Value>): ReactElement {
  const { t } = useLocale();
  return (
    <Labelled label={label}>
      <Choices label={label}>
        {[{ value: undefined, label: t('search.all') }, ...options].map((option) => (
          <Choice
            key={String(option.value)}
            label={option.label}
            selected={option.value === selected}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </Choices>
    </Labelled>
  );
}

interface FilterSheetProps {
  catalog: Catalog;
  query: string;
  filters: SearchFilters;
  found: number;
  onChange: (filters: SearchFilters) => void;
  onClose: () => void;
}

/** Offers only the categories and brands that the query finds, and those already chosen. */
export function FilterSheet({
  catalog,
  query,
  filters,
  found,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t, name } = useLocale();
  const products = useSearchResults(catalog, query).map(({ offer }) => offer.product);
  const shelfIds = new Set(products.map(({ categoryId }) => categoryId));
  const groups = groupsOf(catalog).filter(
    ({ id, shelves }) => id === filters.categoryId || shelves.some((shelf) => shelfIds.has(shelf.id)),
  );
  const brands = [...new Set([...products.map(({ brand }) => brand), filters.brand ?? ''])]
    .filter(Boolean)
    .sort();
  return (
    <Sheet title={t('search.filters')} onClose={onClose}>
      <Checkbox
        label={t('search.inStockOnly')}
        checked={filters.inStockOnly ?? false}
        onChange={(inStockOnly) => onChange({ ...filters, inStockOnly })}
      />
      <Facet
        label={t('search.category')}
        options={groups.map((group) => ({ value: group.id, label: name(group) }))}
        selected={filters.categoryId}
        onSelect={(categoryId) => onChange({ ...filters, categoryId })}
      />
      <Facet
        label={t('search.brand')}
        options={brands.map((brand) => ({ value: brand, label: brand }))}
        selected={filters.brand}
        onSelect={(brand) => onChange({ ...filters, brand })}
      />
      <Button label={t('search.showResults', { found })} onPress={onClose} />
      <Button compact look="link" label={t('search.clearFilters')} onPress={() => onChange(NO_FILTERS)} />
    </Sheet>
  );
}

import type { Category } from '@dental/core/api/catalog';
import type { ReactElement } from 'react';
import { Choice, Choices } from '@/components/ui/Choice';
import { Labelled } from '@/components/ui/Field';
import { useLocale } from '@/i18n/use-locale';

interface CategoryChoicesProps {
  label: string;
  categories: Category[];
  selectedId?: number;
  onSelect: (id: number) => void;
}

export function CategoryChoices({
  label,
  categories,
  selectedId,
  onSelect,
}: CategoryChoicesProps): ReactElement | null {
  const { name } = useLocale();
  if (categories.length === 0) return null;
  return (
    <Labelled label={label}>
      <Choices label={label}>
        {categories.map((category) => (
          <Choice
            key={category.id}
            label={name(category)}
            selected={category.id === selectedId}
            onPress={() => onSelect(category.id)}
          />
        ))}
      </Choices>
    </Labelled>
  );
}

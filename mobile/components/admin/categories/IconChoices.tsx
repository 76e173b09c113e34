import type { ReactElement } from 'react';
import { Drawing } from '@/components/drawings/Drawing';
import { DRAWING_TITLES } from '@/components/drawings/titles';
import { Choices } from '@/components/ui/Choice';
import { Labelled } from '@/components/ui/Field';
import { useLocale } from '@/i18n/use-locale';
import { Tappable } from '@/components/ui/Tappable';

export function IconChoices({
  selected,
  onSelect,
}: {
  selected: string;
  onSelect: (icon: string) => void;
}): ReactElement {
  const { t, name } = useLocale();
  const label = t('admin.icon');
  return (
    <Labelled label={label}>
      <Choices label={label}>
        {Object.entries(DRAWING_TITLES).map(([icon, title]) => (
          <Tappable
            key={icon}
            role="radio"
            aria-label={name(title)}
            aria-checked={icon === selected}
            onPress={() => onSelect(icon)}
            className={`rounded-box p-2 active:opacity-70 ${icon === selected ? 'bg-accent' : 'bg-card'}`}
          >
            <Drawing name={icon} size={40} color={icon === selected ? 'page' : 'accent'} />
          </Tappable>
        ))}
      </Choices>
    </Labelled>
  );
}

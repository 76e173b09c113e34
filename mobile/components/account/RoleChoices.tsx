import type { Role } from '@dental/core/accounts';
import type { ReactElement } from 'react';
import { Choice, Choices } from '@/components/ui/Choice';
import { Labelled } from '@/components/ui/Field';
import { useLocale } from '@/i18n/use-locale';

interface RoleChoicesProps<Offered> {
  label: string;
  hint?: string;
  roles: readonly Offered[];
  selected: Offered;
  onSelect: (role: Offered) => void;
}

export function RoleChoices<Offered extends Role>({
  label,
  hint,
  roles,
  selected,
  onSelect,
}: RoleChoicesProps<Offered>): ReactElement {
  const { t } = useLocale();
  const nameOf = (role: Role): string => t(`account.${role}`);
  return (
    <Labelled label={label} hint={hint}>
      <Choices label={label}>
        {roles.map((role) => (
          <Choice
            key={role}
            label={nameOf(role)}
            selected={role === selected}
            onPress={() => onSelect(role)}
            className="flex-1"
          />
        ))}
      </Choices>
    </Labelled>
  );
}

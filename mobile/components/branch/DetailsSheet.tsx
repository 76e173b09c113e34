import { branch as branchSchema, type Branch } from '@dental/core/api/branch';
import { useState, type ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { useLocale } from '@/i18n/use-locale';
import { ChangeSheet } from './ChangeSheet';

const details = branchSchema.pick({
  nameAr: true,
  nameEn: true,
  addressAr: true,
  addressEn: true,
  phone: true,
});
const FIELDS = details.keyof().options;

export function DetailsSheet({ branch, onClose }: { branch: Branch; onClose: () => void }): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState(branch);
  const { data, error } = details.safeParse(typed);

  function faultOf(field: (typeof FIELDS)[number]): string | undefined {
    const issue = error?.issues.find(({ path }) => path[0] === field);
    if (issue?.code === 'too_big') return t('branch.tooLong', { most: Number(issue.maximum) });
    return issue && t(field === 'phone' ? 'branch.notAPhone' : 'branch.required');
  }

  return (
    <ChangeSheet
      typed={typed}
      title={t('branch.details')}
      change={data ? { branch: data } : null}
      onClose={onClose}
    >
      {(showsFaults) =>
        FIELDS.map((field) => (
          <Field
            key={field}
            label={t(`branch.${field}`)}
            value={typed[field]}
            onChangeText={(text) => setTyped({ ...typed, [field]: text })}
            leftToRight={!field.endsWith('Ar')}
            inputMode={field === 'phone' ? 'tel' : 'text'}
            error={showsFaults && faultOf(field)}
          />
        ))
      }
    </ChangeSheet>
  );
}

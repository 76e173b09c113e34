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
  newCustomerLimitEgp: true,
});
const FIELDS = details.keyof().options;

const TEXT = { inputMode: 'text', fault: 'branch.required' } as const;
const KINDS = {
  nameAr: TEXT,
  nameEn: TEXT,
  addressAr: TEXT,
  addressEn: TEXT,
  phone: { inputMode: 'tel', fault: 'branch.notAPhone' },
  newCustomerLimitEgp: { inputMode: 'decimal', fault: 'branch.notAnAmount' },
} as const;

export function DetailsSheet({ branch, onClose }: { branch: Branch; onClose: () => void }): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState(branch);
  const { data, error } = details.safeParse(typed);

  function faultOf(field: (typeof FIELDS)[number]): string | undefined {
    const issue = error?.issues.find(({ path }) => path[0] === field);
    if (issue?.code === 'too_big') return t('branch.tooLong', { most: Number(issue.maximum) });
    return issue && t(KINDS[field].fault);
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
            inputMode={KINDS[field].inputMode}
            hint={field === 'newCustomerLimitEgp' ? t('branch.newCustomerLimitHelp') : undefined}
            error={showsFaults && faultOf(field)}
          />
        ))
      }
    </ChangeSheet>
  );
}

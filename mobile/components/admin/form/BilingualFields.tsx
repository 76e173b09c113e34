import type { ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { useLocale } from '@/i18n/use-locale';
import type { Form } from './use-form';

type Subject = 'name' | 'title' | 'description';

interface BilingualFieldsProps<S extends Subject, Draft> {
  form: Form<Draft>;
  subject: S;
  maxLength: number;
  /** Shown once, under both. */
  hint?: string;
}

/** The Arabic and the English of one text, such as `nameAr` and `nameEn`. */
export function BilingualFields<S extends Subject, Draft extends Record<`${S}${'Ar' | 'En'}`, string>>({
  form,
  subject,
  maxLength,
  hint,
}: BilingualFieldsProps<S, Draft>): ReactElement[] {
  const { t } = useLocale();
  return (['Ar', 'En'] as const).map((suffix) => {
    const key = `${subject}${suffix}` as const;
    return (
      <Field
        key={key}
        label={t(`admin.${subject as Subject}${suffix}`)}
        leftToRight={suffix === 'En'}
        rightToLeft={suffix === 'Ar'}
        hint={suffix === 'En' ? hint : undefined}
        multiline={subject === 'description'}
        maxLength={maxLength}
        value={form.draft[key]}
        onChangeText={(text) => form.change({ [key]: text } as Partial<Draft>)}
        error={form.isWrong(key) && t(form.isWrong(`${subject}En`) ? 'admin.required' : 'admin.oneName')}
      />
    );
  });
}

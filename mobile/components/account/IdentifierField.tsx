import { toLatinDigits } from '@dental/core/digits';
import type { ReactElement } from 'react';
import { Field, type FieldProps } from '@/components/ui/Field';
import { useLocale } from '@/i18n/use-locale';

export function IdentifierField({ onChangeText, ...props }: Omit<FieldProps, 'label'>): ReactElement {
  return (
    <Field
      leftToRight
      label={useLocale().t('account.identifier')}
      placeholder="010 1234 5678"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      // Groups of Arabic digits would be drawn from right to left, even in a left-to-right field.
      onChangeText={(text) => onChangeText?.(toLatinDigits(text))}
      {...props}
    />
  );
}

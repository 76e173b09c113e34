import { MAX_NOTE_LENGTH } from '@dental/core/api/orders';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/Field';

export function NoteField(props: FieldProps): ReactElement {
  return <Field maxLength={MAX_NOTE_LENGTH} {...props} />;
}

export function AmountField(props: FieldProps): ReactElement {
  // A browser selects a moment after the focus, which would swallow a quick first digit.
  return (
    <Field
      leftToRight
      selectTextOnFocus={Platform.OS !== 'web'}
      inputMode="decimal"
      maxLength={16}
      {...props}
    />
  );
}

import { MAX_NOTE_LENGTH } from '@dental/core/api/orders';
import type { ReactElement } from 'react';
import { Field, type FieldProps } from '@/components/ui/Field';

export function NoteField(props: FieldProps): ReactElement {
  return <Field maxLength={MAX_NOTE_LENGTH} {...props} />;
}

export function AmountField(props: FieldProps): ReactElement {
  return <Field leftToRight selectTextOnFocus inputMode="decimal" maxLength={16} {...props} />;
}

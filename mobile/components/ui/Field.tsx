import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface LabelledProps {
  label: string;
  error?: string | false | null;
  hint?: string;
  children: ReactNode;
  className?: string;
}

export function Labelled({ label, error, hint, children, className = '' }: LabelledProps): ReactElement {
  return (
    <View className={`gap-1 ${className}`}>
      <Text bold>{label}</Text>
      {children}
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} size="detail" tone={error ? 'danger' : 'muted'}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

export type FieldProps = InputProps & Omit<LabelledProps, 'children'>;

export function Field({ label, error, hint, className, ...input }: FieldProps): ReactElement {
  return (
    <Labelled label={label} error={error} hint={hint} className={className}>
      <Input
        aria-label={label}
        {...input}
        className={`rounded-box border bg-band px-4 py-3 ${input.multiline ? 'min-h-24' : 'min-h-[52px]'} ${error ? 'border-danger' : 'border-line'}`}
      />
    </Labelled>
  );
}

import type { ReactElement } from 'react';
import { Input, type InputProps } from '@/components/ui/Input';

export function FindField({ label, ...input }: InputProps & { label: string }): ReactElement {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={100}
      {...input}
      className="min-h-touch rounded-full border border-line bg-page px-4"
    />
  );
}

import { countLines } from '@dental/core/list-reading/read-list';
import { useEffect, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** A browser joins the lines before the field has them, so the paste itself is watched. */
export function usePastedLines(
  field: RefObject<TextInput | null>,
  _onType: (text: string) => void,
  onLines: ((text: string) => void) | undefined,
): TextInputProps {
  useEffect(() => {
    const element = field.current as HTMLInputElement | null;
    function handOver(event: ClipboardEvent): void {
      const text = event.clipboardData?.getData('text/plain') ?? '';
      if (!onLines || countLines(text) < 2) return;
      event.preventDefault();
      onLines(text);
    }
    element?.addEventListener('paste', handOver);
    return () => element?.removeEventListener('paste', handOver);
  }, [field, onLines]);
  return {};
}

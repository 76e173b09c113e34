import { countLines } from '@dental/core/list-reading/read-list';
import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/**
 * Props that make a field of one line hand a paste of several to `onLines`. On a phone only a multiline field with
 * no limit of length is given them whole.
 */
export function usePastedLines(
  _field: RefObject<TextInput | null>,
  onType: (text: string) => void,
  onLines: ((text: string) => void) | undefined,
): TextInputProps {
  if (!onLines) return {};
  return {
    multiline: true,
    numberOfLines: 1,
    maxLength: undefined,
    submitBehavior: 'blurAndSubmit',
    style: { paddingTop: 10, paddingBottom: 10 },
    onChangeText: (text) => (countLines(text) > 1 ? onLines(text) : onType(text.replace(/[\r\n]/g, ''))),
  };
}

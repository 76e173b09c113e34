import type { TextInputProps } from 'react-native';

/** Not `selectTextOnFocus`, which selects after a timer here, and so can swallow a quick typist's first digit. */
export const SELECT_ON_FOCUS: TextInputProps = {
  onFocus: ({ target }) => (target as unknown as HTMLInputElement).select(),
};

import type { TextInputProps } from 'react-native';

/** Spread into an input whose text is to be typed over. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };

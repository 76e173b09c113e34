import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { use, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useLocale } from '@/i18n/use-locale';
import { colors } from '@/theme';
import { InSheet } from './in-sheet';

// A sheet needs its own input to make way for the keyboard, but that one throws in a browser.
const SheetInput =
  Platform.OS === 'web'
    ? TextInput
    : (cssInterop(BottomSheetTextInput, { className: 'style' }) as unknown as typeof TextInput);

export interface InputProps extends TextInputProps {
  /** For numbers, codes and addresses, which read left to right in Arabic too. */
  leftToRight?: boolean;
  /** For what is Arabic in either language. */
  rightToLeft?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare text input with the app's font and direction. Forms use `Field`. */
export function Input({
  leftToRight,
  rightToLeft,
  className = '',
  style,
  ...props
}: InputProps): ReactElement {
  const direction = (useLocale().isRtl && !leftToRight) || rightToLeft ? 'rtl' : 'ltr';
  const Component = use(InSheet) ? SheetInput : TextInput;
  return (
    <Component
      placeholderTextColor={colors.muted}
      {...props}
      {...(Platform.OS === 'web' && { dir: direction })}
      className={`font-regular text-[16px] text-ink web:outline-accent ${className}`}
      style={[{ textAlign: direction === 'rtl' ? 'right' : 'left' }, style]}
    />
  );
}

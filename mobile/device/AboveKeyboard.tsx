import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

function onKeyboardChange(listener: () => void): () => void {
  const watches = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => watches.forEach((watch) => watch.remove());
}

/** Android reports a closed keyboard at the window's height less its bars, which would leave that much blank. */
function needsRoom(): boolean {
  return Platform.OS !== 'android' || Keyboard.isVisible();
}

/** Fills its parent, less what the keyboard covers. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const isEnabled = useSyncExternalStore(onKeyboardChange, needsRoom);
  return (
    <KeyboardAvoidingView behavior="padding" enabled={isEnabled} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

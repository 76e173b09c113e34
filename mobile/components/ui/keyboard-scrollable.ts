import { Platform } from 'react-native';

/** Spread into a scroll view, so that a keyboard can scroll it in a browser even if it holds no control. */
export const KEYBOARD_SCROLLABLE = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/device/AboveKeyboard';
import { sizes } from '@/theme';
import { Column, FullWidth } from './Column';
import { KEYBOARD_SCROLLABLE } from './keyboard-scrollable';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';
import { ToastOutlet } from './toast';

interface ScreenProps {
  band: ReactNode;
  children: ReactNode;
  /** A `BottomBar`. */
  bar?: ReactNode;
  fullWidth?: boolean;
}

export function Screen({ band, children, bar, fullWidth = false }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const isFocused = useIsFocused();
  // In a browser, a covered tab would otherwise stay within reach of the keyboard.
  const isHidden = Platform.OS === 'web' && !isFocused;
  return (
    <FullWidth value={fullWidth}>
      <View
        className={`flex-1 bg-page ${isHidden ? 'web:invisible' : ''}`}
        style={{ paddingBottom: isAboveTabs ? 0 : insets.bottom }}
      >
        <AboveKeyboard>
          {band}
          <OfflineBanner />
          <Column className="flex-1">
            {children}
            {isFocused && <ToastOutlet />}
          </Column>
          {bar}
        </AboveKeyboard>
      </View>
    </FullWidth>
  );
}

export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      {...KEYBOARD_SCROLLABLE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: sizes.gutter, gap: sizes.padding }}
    >
      {children}
    </ScrollView>
  );
}

interface BottomBarProps {
  children: ReactNode;
  /** Why the main action is disabled, or why it failed. */
  problem?: string | false | null;
}

export function BottomBar({ children, problem }: BottomBarProps): ReactElement {
  return (
    <View className="border-t border-line bg-page">
      <Column className="gap-2 px-gutter py-gap">
        {problem ? (
          <Text role="alert" size="detail" tone="warning" center>
            {problem}
          </Text>
        ) : null}
        {children}
      </Column>
    </View>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

function UnseenWhileCovered({ children }: { children: ReactNode }): ReactElement {
  return <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>{children}</View>;
}

/**
 * In a browser, a stack takes a covered screen out of the layout, and its lists then measure as nothing and lose
 * their place. Under a transparent screen it stays laid out, so there each screen is one, and hides itself.
 */
export function AppStack({ children }: { children?: ReactNode }): ReactElement {
  if (Platform.OS !== 'web') return <Stack screenOptions={{ headerShown: false }}>{children}</Stack>;
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={(screen) => <UnseenWhileCovered>{screen.children}</UnseenWhileCovered>}
    >
      {children}
    </Stack>
  );
}

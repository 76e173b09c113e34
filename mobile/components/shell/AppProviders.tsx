import { DefaultTheme, LocaleDirContext, ThemeProvider } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogOutlet } from '@/components/ui/dialog';
import { TapShield } from '@/components/ui/tap-shield';
import { useBackgroundSync } from '@/data/background-sync';
import { persistOptions, queryClient } from '@/data/query-client';
import { useLocale } from '@/i18n/use-locale';
import { colors } from '@/theme';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page },
};

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const direction = useLocale().isRtl ? 'rtl' : 'ltr';
  useBackgroundSync();
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ThemeProvider value={NAVIGATION_THEME}>
          <LocaleDirContext value={direction}>
            <View
              className="flex-1"
              {...(Platform.OS === 'web' ? { dir: direction } : { style: { direction } })}
            >
              {children}
              <DialogOutlet />
              <TapShield />
            </View>
          </LocaleDirContext>
        </ThemeProvider>
      </PersistQueryClientProvider>
      <StatusBar style="dark" />
    </GestureHandlerRootView>
  );
}

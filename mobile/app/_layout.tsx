import '../global.css';
import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { AppProviders } from '@/components/shell/AppProviders';
import { keepAppCurrent } from '@/components/shell/keep-app-current';
import { useRememberLink } from '@/data/link';
import { useProfile } from '@/data/session';
import { startUp } from '@/data/start-up';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const [isReady, setReady] = useState(false);
  const profile = useProfile();
  useRememberLink(isReady);

  useEffect(() => {
    void startUp().then(() => {
      setReady(true);
      hide();
      keepAppCurrent();
    });
  }, []);

  if (!isReady) return null;
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={Boolean(profile?.name)}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={profile?.name === ''}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={!profile}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}

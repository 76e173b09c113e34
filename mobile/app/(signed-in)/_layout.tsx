import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppStack } from '@/components/shell/AppStack';
import { useOpenRememberedLink } from '@/data/link';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  useOpenRememberedLink();
  return (
    <AppStack>
      <Stack.Screen name="(tabs)" />
    </AppStack>
  );
}

import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AppStack } from '@/components/shell/AppStack';
import { useOpenRememberedLink } from '@/data/link';
import { returnToPhoto } from '@/data/photo-picker';
import { askToKeepStorage } from '@/device/lasting-storage';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  useOpenRememberedLink();
  useEffect(() => {
    askToKeepStorage();
    void returnToPhoto();
  }, []);
  return (
    <AppStack>
      <Stack.Screen name="(tabs)" />
    </AppStack>
  );
}

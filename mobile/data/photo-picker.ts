import { router, useLocalSearchParams, usePathname, type Href } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import {
  choosePhoto,
  takePendingPhoto,
  type Photo,
  type PhotoChoice,
  type PhotoSource,
} from '@/device/photo';
import { savedStore } from './store';

const screenAddress = z.object({
  pathname: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.array(z.string())])),
});

/** The screen that is waiting for a photo. Saved, since Android may end the app while the camera is open. */
const useAsker = savedStore<{ screen: z.output<typeof screenAddress> | null }>('photo-asker', {
  schema: z.object({ screen: screenAddress.nullable() }),
  initial: { screen: null },
});

let recovered: Photo | undefined;

/** `choosePhoto` for a screen, which can then be returned to with the photo. */
export function usePhotoPicker(): (source: PhotoSource) => Promise<PhotoChoice> {
  const screen = { pathname: usePathname(), params: useLocalSearchParams() };
  return (source) => {
    useAsker.setState({ screen });
    return choosePhoto(source).finally(() => useAsker.setState({ screen: null }));
  };
}

/** At start, reopens the screen whose photo arrived after the app had been ended. */
export async function returnToPhoto(): Promise<void> {
  const { screen } = useAsker.getState();
  if (!screen) return;
  useAsker.setState({ screen: null });
  recovered = await takePendingPhoto().catch(() => undefined);
  if (recovered) router.navigate(screen as Href);
}

/** Hands the reopened screen its photo. */
export function useRecoveredPhoto(onPhoto: (photo: Photo) => void): void {
  useEffect(() => {
    if (recovered) onPhoto(recovered);
    recovered = undefined;
  }, [onPhoto]);
}

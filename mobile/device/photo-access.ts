import {
  getCameraPermissionsAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

export type PhotoSource = 'camera' | 'gallery';

/** Whether the user has already said no. Asks nothing. */
export async function isCameraDenied(): Promise<boolean> {
  return (await getCameraPermissionsAsync()).status === PermissionStatus.DENIED;
}

/** The system's picker hands over only the chosen photo, so the gallery needs no permission. */
export async function askForAccess(source: PhotoSource): Promise<boolean> {
  return source === 'gallery' || (await requestCameraPermissionsAsync()).granted;
}

export function openAccessSettings(): void {
  void openSettings();
}

/** React Native's FormData takes a description of a file where a browser's takes its bytes. */
export async function toFormPart(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}

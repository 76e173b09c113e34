import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

export type PhotoSource = 'camera' | 'gallery';

/** Whether the user has already said no. Asks nothing. */
export async function isAccessDenied(source: PhotoSource): Promise<boolean> {
  const check = source === 'camera' ? getCameraPermissionsAsync : getMediaLibraryPermissionsAsync;
  return (await check()).status === PermissionStatus.DENIED;
}

export async function askForAccess(source: PhotoSource): Promise<boolean> {
  const request = source === 'camera' ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync;
  return (await request()).granted;
}

export function openAccessSettings(): void {
  void openSettings();
}

/** React Native's FormData takes a description of a file where a browser's takes its bytes. */
export async function toFormPart(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}

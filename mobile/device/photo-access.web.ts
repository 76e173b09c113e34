import type { PhotoSource } from './photo-access';

/** A browser's file chooser needs no permission, so only the camera can be refused. */
export async function isAccessDenied(source: PhotoSource): Promise<boolean> {
  if (source === 'gallery') return false;
  // Some browsers have no such query, or know no camera permission.
  const permission = await navigator.permissions?.query({ name: 'camera' }).catch(() => undefined);
  return permission?.state === 'denied';
}

export async function askForAccess(source: PhotoSource): Promise<boolean> {
  return !(await isAccessDenied(source));
}

/** Never offered in a browser, where the gallery is always open. */
export function openAccessSettings(): void {}

export async function toFormPart(uri: string): Promise<Blob> {
  return new File([await (await fetch(uri)).blob()], 'photo.jpg', { type: 'image/jpeg' });
}

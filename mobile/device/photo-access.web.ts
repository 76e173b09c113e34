export async function isCameraDenied(): Promise<boolean> {
  // Some browsers have no such query, or know no camera permission.
  const permission = await navigator.permissions?.query({ name: 'camera' }).catch(() => undefined);
  return permission?.state === 'denied';
}

/** A file chooser needs no permission. Asking would also outlast the tap, after which WebKit opens no chooser. */
export async function askForAccess(): Promise<boolean> {
  return true;
}

/** Never offered in a browser, where the gallery is always open. */
export function openAccessSettings(): void {}

export async function toFormPart(uri: string): Promise<Blob> {
  return new File([await (await fetch(uri)).blob()], 'photo.jpg', { type: 'image/jpeg' });
}

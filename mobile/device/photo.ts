import { PHOTO_LONG_EDGE, PHOTO_QUALITY } from '@dental/core/api/scans';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { askForAccess, toFormPart, type PhotoSource } from './photo-access';

export type { PhotoSource };

export interface Photo {
  uri: string;
  width: number;
  height: number;
  /** As the picker reports it. */
  mimeType?: string;
}

/** A part of a photo, each edge as a fraction of the width or height. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const WHOLE_PHOTO: Crop = { left: 0, top: 0, right: 1, bottom: 1 };

/** Opens the camera or the gallery. Rejects if what was chosen is no picture. */
export async function choosePhoto(source: PhotoSource): Promise<Photo | 'cancelled' | 'denied'> {
  if (!(await askForAccess(source))) return 'denied';
  // The picker's own editor is left off: on iOS it only cuts squares.
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launch({ mediaTypes: ['images'], quality: 1 })).assets?.[0];
  if (!asset) return 'cancelled';
  if (asset.width === 0) throw new Error('The file is not a picture');
  return { uri: asset.uri, width: asset.width, height: asset.height, mimeType: asset.mimeType };
}

interface Shrinking {
  crop?: Crop;
  longEdge?: number;
  /** Makes a PNG of what may be transparent, which a JPEG would turn black. */
  keepsTransparency?: boolean;
}

/** A JPEG of the cropped part, no longer than `longEdge` and without the original's metadata. */
export async function shrinkPhoto(
  photo: Photo,
  { crop = WHOLE_PHOTO, longEdge = PHOTO_LONG_EDGE, keepsTransparency = false }: Shrinking = {},
): Promise<Photo> {
  const width = Math.floor((crop.right - crop.left) * photo.width);
  const height = Math.floor((crop.bottom - crop.top) * photo.height);
  const edit = ImageManipulator.manipulate(photo.uri).crop({
    originX: Math.floor(crop.left * photo.width),
    originY: Math.floor(crop.top * photo.height),
    width,
    height,
  });
  if (Math.max(width, height) > longEdge)
    edit.resize(width > height ? { width: longEdge } : { height: longEdge });
  const image = await edit.renderAsync();
  const isPng = keepsTransparency && /png|webp|gif/.test(photo.mimeType ?? '');
  return image.saveAsync({ format: isPng ? SaveFormat.PNG : SaveFormat.JPEG, compress: PHOTO_QUALITY });
}

/** The multipart body that carries a shrunk photo: `api(route, input, { data: await photoForm(photo) })`. */
export async function photoForm(photo: Photo, field = 'photo'): Promise<FormData> {
  const form = new FormData();
  form.append(field, await toFormPart(photo.uri));
  return form;
}

import { PHOTO_LONG_EDGE, PHOTO_QUALITY } from '@dental/core/api/scans';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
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

export type PhotoChoice = Photo | 'cancelled' | 'denied';

function photoOf({ uri, width, height, mimeType }: ImagePickerAsset): Photo {
  if (width === 0) throw new Error('The file is not a picture');
  return { uri, width, height, mimeType };
}

/** Opens the camera or the gallery. Call it straight from a tap. Rejects if what was chosen is no picture. */
export async function choosePhoto(source: PhotoSource): Promise<PhotoChoice> {
  if (!(await askForAccess(source))) return 'denied';
  // The picker's own editor is left off: on iOS it only cuts squares.
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    const asset = (await launch({ mediaTypes: ['images'], quality: 1 })).assets?.[0];
    return asset ? photoOf(asset) : 'cancelled';
  } catch (error) {
    // Each system has its own code for a refusal, such as ERR_USER_REJECTED_PERMISSIONS.
    if ((error as { code?: string }).code?.includes('PERMISSION')) return 'denied';
    throw error;
  }
}

/** The photo that was chosen after Android had ended the app behind the camera or the gallery. Given once. */
export async function takePendingPhoto(): Promise<Photo | undefined> {
  const result = await getPendingResultAsync();
  const asset = result && 'assets' in result && result.assets?.[0];
  return asset ? photoOf(asset) : undefined;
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

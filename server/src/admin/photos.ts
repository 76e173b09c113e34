import { randomUUID } from 'node:crypto';
import { PRODUCT_PHOTO_EDGE } from '@dental/core/api/admin';
import { DAY } from '@dental/core/duration';
import type { Change } from '../db/change';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import { found } from '../http/refusal';
import { adminRefusal } from './refusals';

const URL_PREFIX = '/images/';
const MAX_MEGAPIXELS = 50;
const FORMATS = ['jpeg', 'png', 'webp'];
const UNUSED_KEPT_FOR = 7 * DAY;

/** Only pixels survive, so nothing hidden in the upload, its location included, is ever served. */
export async function reencode(upload: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(upload, { limitInputPixels: MAX_MEGAPIXELS * 1e6, autoOrient: true });
    if (!FORMATS.includes((await image.metadata()).format)) throw new Error('Not a photograph');
    return await image
      .resize(PRODUCT_PHOTO_EDGE, PRODUCT_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer();
  } catch {
    throw adminRefusal('unreadable_photo', { megapixels: MAX_MEGAPIXELS });
  }
}

/** Returns the photograph's URL. Each upload also clears out old ones that no product uses. */
export async function storePhoto({ tx, now }: Change, jpeg: Buffer): Promise<string> {
  const photo = { id: randomUUID(), productId: null, jpeg, uploadedAt: now };
  await tx
    .deleteFrom('productPhotos')
    .where('productId', 'is', null)
    .where('uploadedAt', '<', photo.uploadedAt - UNUSED_KEPT_FOR)
    .execute();
  await tx.insertInto('productPhotos').values(photo).execute();
  return URL_PREFIX + photo.id;
}

export async function readPhoto(db: Db, id: string): Promise<Buffer> {
  return found(await db.selectFrom('productPhotos').select('jpeg').where('id', '=', id).executeTakeFirst())
    .jpeg;
}

export async function attachPhotos(tx: Db, productId: number, urls: string[]): Promise<void> {
  await tx.updateTable('productPhotos').set({ productId: null }).where('productId', '=', productId).execute();
  if (urls.length === 0) return;
  const ids = urls.filter((url) => url.startsWith(URL_PREFIX)).map((url) => url.slice(URL_PREFIX.length));
  if (ids.length < urls.length) throw adminRefusal('unknown_photo');
  const { numUpdatedRows } = await tx
    .updateTable('productPhotos')
    .set({ productId })
    .where('id', ...oneOf(tx, ids))
    .where('productId', 'is', null)
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) < ids.length) throw adminRefusal('unknown_photo');
}

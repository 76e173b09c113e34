import sharp from 'sharp';

/** A plain grey JPEG, as an upload in the field `photo`. */
export async function photoForm(): Promise<FormData> {
  const jpeg = await sharp({ create: { width: 400, height: 400, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.set('photo', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

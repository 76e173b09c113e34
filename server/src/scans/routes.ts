import { MAX_PHOTO_MEGABYTES } from '@dental/core/api/scans';
import { isTooLong, readList } from '@dental/core/list-reading/read-list';
import type { Context } from '../context';
import { found } from '../http/refusal';
import type { Router } from '../http/router';
import { readUpload } from '../http/upload';
import { createJob, currentShop, runJob, toScan } from './jobs';
import type { ListReader } from './list-reader';
import { asPhoto } from './photo-type';
import { scanRefusal } from './refusals';
import type { ScanJob } from '../db/tables/scans';

export function serveScans(route: Router, context: Context, reader: ListReader): void {
  const { db, clock, background } = context;

  async function ownJob(id: string, userId: string): Promise<ScanJob> {
    return found(
      await db
        .selectFrom('scanJobs')
        .selectAll()
        .where('id', '=', id)
        .where('userId', '=', userId)
        .executeTakeFirst(),
    );
  }

  route('POST /lists/read', async ({ body: { text } }) => {
    if (isTooLong(text)) throw scanRefusal('list_too_long');
    return readList(text, ...(await currentShop(context)));
  });

  route('POST /scans', async ({ commit, request, user, language }) => {
    const photo = asPhoto(await readUpload(request, 'photo', MAX_PHOTO_MEGABYTES));
    const scan = await commit(async (current) =>
      toScan(await createJob(current, user.id, photo), current.now, language),
    );
    background.run(runJob(context, reader, scan.id, photo.bytes));
    return scan;
  });

  route('GET /scans/:id', async ({ params, user, language }) =>
    toScan(await ownJob(params.id, user.id), clock(), language),
  );

  route('GET /scans/:id/photo', async ({ params, user, reply }) => {
    const { imageRef } = await ownJob(params.id, user.id);
    const photo = found(
      await db.selectFrom('scanPhotos').selectAll().where('id', '=', imageRef).executeTakeFirst(),
    );
    return reply.type(photo.mediaType).send(photo.bytes);
  });

  route('POST /scans/:id/done', async ({ commit, params, user }) => {
    const { id } = await ownJob(params.id, user.id);
    await commit(async ({ tx }) => {
      await tx
        .updateTable('scanJobs')
        .set({ status: 'done' })
        .where('id', '=', id)
        .where('status', '=', 'review')
        .execute();
    });
  });
}

import { expect, inject, test } from 'vitest';
import { asSentByApp, labelledPhotos } from '../../../bench/lists/photos';
import { score } from '../../../bench/lists/score';
import { openBranch } from '../../test/branch';
import { scanPhoto } from '../../test/scans';
import { currentCatalog } from '../catalog/cache';
import { photoReader } from './photo-reader';

/** Handwriting is not worked on, and a blurred ٣ in the other may be read as a doubtful ٢. */
const MAY_BE_WRONG_IF_TAGGED = ['tuning/05.jpg', 'tuning/02.jpg'];

// Reading is costly and hardly touches the database, so once is enough.
test.skipIf(inject('postgresUrl'))(
  'every line of the tuning photos comes back right, with no title among them',
  { timeout: 300_000 },
  async () => {
    const branch = await openBranch({}, { reader: photoReader({ deadline: 170_000 }) });
    const [student, catalog] = [await branch.signIn(), await currentCatalog(branch.context)];
    for (const { file, wanted } of labelledPhotos('tuning')) {
      const allowed = ['right', 'rightButCheck', MAY_BE_WRONG_IF_TAGGED.includes(file) && 'wrongAndTagged'];
      const results = score(catalog, wanted, await scanPhoto(student, await asSentByApp(file)));
      expect
        .soft(
          results.filter(({ outcome }) => !allowed.includes(outcome)),
          file,
        )
        .toEqual([]);
    }
  },
);

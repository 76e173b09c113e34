import { openDatabase, type Storage } from '../db/open';
import { writeBackup } from './backups';

async function backUp(storage: Storage, file: string): Promise<void> {
  const db = await openDatabase(storage);
  await writeBackup(db, file).finally(() => db.destroy());
}

process.once('message', ({ storage, file }: { storage: Storage; file: string }) => {
  backUp(storage, file).then(
    () => process.exit(0),
    (error: Error) => process.send?.(error.message, () => process.exit(1)),
  );
});

import { localSender } from '../src/senders/local-sender';
import { createServer } from '../src/server';
import { readSettings } from '../src/settings';
import { OPENING_TIME } from './opening-time';
import { createStorage, type Storage } from './storage';

/** A database that holds the starter catalog. Each test's own is copied from it, which is quicker than loading. */
export async function makeSampleShop(clusterUrl?: string): Promise<Storage> {
  const storage = await createStorage(clusterUrl);
  const { app } = await createServer({
    settings: readSettings(storage.environment),
    sender: localSender(() => undefined),
    clock: () => Date.parse(OPENING_TIME),
  });
  await app.close();
  return storage;
}

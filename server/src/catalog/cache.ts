import { openCatalog, type Catalog } from '@dental/core/catalog/catalog';
import { perDatabase } from '../db/per-database';
import { currentRevisions } from '../db/revisions';
import type { Db } from '../db/tables';
import { readSnapshot } from './snapshot';

/** The catalog in memory, read again whenever any process has moved its version on. */
class CatalogCache {
  private cached: { version: number; catalog: Promise<Catalog> } | undefined;

  constructor(private readonly db: Db) {}

  async current(): Promise<Catalog> {
    const { catalog: version } = await currentRevisions(this.db);
    if (this.cached?.version !== version) {
      const catalog = readSnapshot(this.db, version).then(openCatalog);
      catalog.catch(() => (this.cached = undefined));
      this.cached = { version, catalog };
    }
    return this.cached.catalog;
  }
}

const cacheOf = perDatabase((db) => new CatalogCache(db));

export function currentCatalog(context: { db: Db }): Promise<Catalog> {
  return cacheOf(context).current();
}

import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { CatalogSnapshot } from '@dental/core/api/catalog';

type Encoding = 'br' | 'gzip' | 'identity';

/** Brotli's best level is slow, so a catalog beyond this many bytes gets a quick one. */
const SMALL_CATALOG = 2_000_000;

const COMPRESSORS = {
  br: (json: Buffer) =>
    promisify(brotliCompress)(json, {
      params: { [constants.BROTLI_PARAM_QUALITY]: json.length < SMALL_CATALOG ? 10 : 6 },
    }),
  gzip: (json: Buffer) => promisify(gzip)(json, { level: constants.Z_BEST_COMPRESSION }),
};

const bodies = new WeakMap<CatalogSnapshot, Partial<Record<Encoding, Promise<Buffer>>>>();

/** The snapshot as it goes on the wire: made once for each version and encoding, on zlib's own threads. */
export function encodedSnapshot(catalog: CatalogSnapshot, encoding: Encoding): Promise<Buffer> {
  const made = bodies.get(catalog) ?? {};
  bodies.set(catalog, made);
  const { version, categories, kinds, products, kits } = catalog;
  return (made[encoding] ??=
    encoding === 'identity'
      ? Promise.resolve(Buffer.from(JSON.stringify({ version, categories, kinds, products, kits })))
      : encodedSnapshot(catalog, 'identity').then(COMPRESSORS[encoding]));
}

import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '../..');

/**
 * A folder may import the rows below its own, and nothing beside or above it.
 * @type {Record<string, string[][]>}
 */
export const LAYERS = {
  'server/src': [
    ['cli.ts'],
    ['commands'],
    ['demo', 'server.ts'],
    ['jobs', 'public-pages', 'routes.ts'],
    ['accounts', 'admin', 'backups', 'counter', 'scans'],
    ['orders'],
    ['lists'],
    ['catalog'],
    ['auth', 'branch', 'stock'],
    ['http', 'outbox'],
    ['context.ts'],
    ['db', 'fork-process.ts', 'senders'],
    ['dictionary'],
    ['background.ts', 'hash.ts', 'paths.ts', 'settings', 'stop-signals.ts'],
  ],
  mobile: [['app'], ['components'], ['data'], ['device', 'i18n']],
  'mobile/components': [
    ['admin', 'counter', 'home', 'shell', 'team'],
    ['account', 'kits', 'lists', 'scan'],
    ['checkout'],
    ['orders'],
    ['search'],
    ['catalog'],
    ['cart'],
    ['branch', 'products', 'study'],
    ['cards'],
    ['drawings', 'ui'],
  ],
};

/** Everything in these must have a place, so that a new folder can't slip past the rule. */
const FULLY_PLACED = ['server/src', 'mobile/components'];

/** The layers as zones of `import/no-restricted-paths`. */
export function layerZones() {
  for (const parent of FULLY_PLACED) {
    const unplaced = readdirSync(join(ROOT, parent)).find(
      (name) => !LAYERS[parent]?.flat().includes(name) && !name.startsWith('.'),
    );
    if (unplaced) throw new Error(`Give ${parent}/${unplaced} a place in scripts/lint/layers.js.`);
  }
  return Object.entries(LAYERS)
    .flatMap(([parent, rows]) =>
      rows.flatMap((row, depth) =>
        row.map((name) => ({
          target: join(ROOT, parent, name),
          from: rows
            .slice(0, depth + 1)
            .flat()
            .filter((other) => other !== name)
            .map((other) => join(ROOT, parent, other)),
          message: `${name} may import only what stands below it in scripts/lint/layers.js.`,
        })),
      ),
    )
    .filter(({ from }) => from.length > 0);
}

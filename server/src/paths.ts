import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const STARTER_FOLDER = 'server/starter-catalog';

// This file runs from server/src in tests and from the bundle in dist/, at different depths.
function findPackageRoot(folder: string): string {
  if (existsSync(join(folder, STARTER_FOLDER))) return folder;
  if (dirname(folder) === folder) throw new Error(`${STARTER_FOLDER} is missing from this installation.`);
  return findPackageRoot(dirname(folder));
}

export const PACKAGE_ROOT = findPackageRoot(dirname(fileURLToPath(import.meta.url)));
export const STARTER_CATALOG_DIR = join(PACKAGE_ROOT, STARTER_FOLDER);
export const DICTIONARY_DIR = join(PACKAGE_ROOT, 'server/dictionary');
export const WEB_APP_DIR = join(PACKAGE_ROOT, 'dist/web');

import { delMany, get, keys, set } from 'idb-keyval';

/** IndexedDB, since a large catalog would fill localStorage and leave no room for the cart. */
export const bulkStorage = { get: get<string>, set, keys: keys<string>, remove: delMany };

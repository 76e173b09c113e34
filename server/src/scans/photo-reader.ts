import type { ListReader } from './list-reader';

export function photoReader(): ListReader {
  return { read: () => Promise.reject(new Error('No reader yet')), close: async () => undefined };
}

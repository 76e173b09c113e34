import { HOUR } from '@dental/core/duration';
import { newId } from '@/device/new-id';

/** After this long, the same input is meant anew: a second delivery of the same size, say. */
const MEANT_FOR = HOUR;

/** The last write to each address, until it has succeeded. */
const unfulfilled = new Map<string, { key: string; contents: string | null; sentAt: number }>();

interface Intention {
  /** Its `Idempotency-Key`. */
  key: string;
  fulfil(): void;
}

/** The same contents again, before they have succeeded, are the same intention. Null is for a file, which is always new. */
export function intend(address: string, contents: string | null): Intention {
  const last = unfulfilled.get(address);
  const isSame = contents !== null && last?.contents === contents && Date.now() - last.sentAt < MEANT_FOR;
  const key = isSame ? last.key : newId();
  unfulfilled.set(address, { key, contents, sentAt: Date.now() });
  return {
    key,
    fulfil: () => {
      if (unfulfilled.get(address)?.key === key) unfulfilled.delete(address);
    },
  };
}

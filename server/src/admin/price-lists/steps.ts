/** Told how far long work has come. */
export type OnStep = (step: string) => void;

const TOLD_EVERY = 500;

/** Goes through the items, telling of the way as "Reading row 500 of 30000". */
export function* withSteps<Item>(
  items: readonly Item[],
  doing: string,
  onStep?: OnStep,
): Generator<[number, Item]> {
  for (const entry of items.entries()) {
    if (entry[0] % TOLD_EVERY === 0) onStep?.(`${doing} ${entry[0] + 1} of ${items.length}`);
    yield entry;
  }
}

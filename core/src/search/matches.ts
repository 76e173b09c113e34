/** The catalog words that a typed word may mean, each with a quality from 0 to 1. */
export type Matches = Map<string, number>;

export function offer(matches: Matches, word: string, quality: number): void {
  if (quality > (matches.get(word) ?? 0)) matches.set(word, quality);
}

export function bestQuality(matches: Matches): number {
  let best = 0;
  matches.forEach((quality) => {
    if (quality > best) best = quality;
  });
  return best;
}

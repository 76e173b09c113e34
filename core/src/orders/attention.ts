/** Lines in the order of the first concern that each has. Those with none come last, and equals keep their order. */
export function attentionFirst<L>(lines: readonly L[], concerns: ((line: L) => boolean)[]): L[] {
  const rankOf = (line: L): number => [...concerns, () => true].findIndex((applies) => applies(line));
  return lines
    .map((line) => ({ line, rank: rankOf(line) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ line }) => line);
}

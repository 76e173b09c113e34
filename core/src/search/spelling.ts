/** A bit for each letter of a word, to rule most words out before their distance is worked out. */
export function letterMask(word: string): number {
  let mask = 0;
  for (let i = 0; i < word.length; i++) mask |= 1 << (word.charCodeAt(i) & 31);
  return mask;
}

/** Whether at most `edits` (1 or 2) bits are set. */
export function hasFewBits(mask: number, edits: number): boolean {
  const rest = mask & (mask - 1);
  return rest === 0 || (edits > 1 && (rest & (rest - 1)) === 0);
}

/** Letters added, dropped, changed or swapped with a neighbour; `limit + 1` if there are more than `limit`. */
export function editDistance(a: string, b: string, limit: number, i = 0, j = 0): number {
  while (i < a.length && a[i] === b[j]) {
    i++;
    j++;
  }
  if (i === a.length || j === b.length) return Math.min(a.length - i + b.length - j, limit + 1);
  if (limit === 0) return 1;
  const isSwap = a[i] === b[j + 1] && a[i + 1] === b[j];
  const step = isSwap ? 2 : 1;
  return (
    1 +
    Math.min(
      editDistance(a, b, limit - 1, i + step, j + step),
      editDistance(a, b, limit - 1, i + 1, j),
      editDistance(a, b, limit - 1, i, j + 1),
    )
  );
}

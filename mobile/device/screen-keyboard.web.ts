/** Whether typing is likely to cover part of the screen. A browser only tells whether it is worked by touch. */
export function usesScreenKeyboard(): boolean {
  return matchMedia('(pointer: coarse)').matches;
}

/** Whether typing is likely to cover part of the screen. */
export function usesScreenKeyboard(): boolean {
  return true;
}

/** From the start, since reloading would open the same screen again. */
export function restartApp(): void {
  window.location.assign(`${process.env.EXPO_BASE_URL ?? ''}/`);
}

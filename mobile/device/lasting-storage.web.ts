/** Asks the browser not to clear the cart and the sign-in. It may say no, and over plain http it can't be asked. */
export function askToKeepStorage(): void {
  navigator.storage?.persist?.().catch(() => undefined);
}

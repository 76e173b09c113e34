/** A phone never clears an installed app's storage by itself. */
export function askToKeepStorage(): void {}

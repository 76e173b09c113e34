export interface Messages<English> {
  en: English;
  ar: Record<keyof English, string>;
}

/** Arabic must have every English key. It adds `_zero`, `_two`, `_few` and `_many` to each plural. */
export function defineMessages<const English extends Record<string, string>>(
  en: English,
  ar: Record<keyof English, string> & Record<string, string>,
): Messages<English> {
  return { en, ar };
}

export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Bilingual = Record<Language, string>;

/** A product may have a name in one language only. */
export function nameIn(language: Language, named: { nameAr: string; nameEn: string }): string {
  return language === 'ar' ? named.nameAr || named.nameEn : named.nameEn || named.nameAr;
}

/** Keeps a code, number or size reading left to right inside Arabic text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

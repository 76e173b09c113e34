import type { Language } from './language';

/** The pages that the server shows to anyone, and that the app stores ask for. */
export const PUBLIC_PAGES = ['privacy', 'delete-account'] as const;
export type PublicPage = (typeof PUBLIC_PAGES)[number];

export function publicPagePath(page: PublicPage, language: Language): string {
  return `/${page}?lang=${language}`;
}

import type { Language } from '@dental/core/language';

export async function applyDirection(language: Language): Promise<void> {
  document.documentElement.lang = language;
  document.documentElement.dir = language === 'ar' ? 'rtl' : 'ltr';
}

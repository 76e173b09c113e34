import 'intl-pluralrules';
import { formatDigits } from '@dental/core/digits';
import { LANGUAGES, type Language } from '@dental/core/language';
import { createInstance, type FormatterModule } from 'i18next';
import * as subjects from './messages';

type Translation = { [Subject in keyof typeof subjects]: (typeof subjects)[Subject]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

function messagesIn(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(subjects).map(([subject, messages]) => [subject, messages[language]]),
  );
}

/** Every number in a message gets the language's digits, without Intl, which Hermes only partly has. */
const digitFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value: unknown, _format, language) =>
    typeof value === 'number' ? formatDigits(value, language as Language) : String(value),
};

export const i18n = createInstance().use(digitFormatter);

void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: messagesIn(language) }]),
  ),
  interpolation: { escapeValue: false, alwaysFormat: true },
});

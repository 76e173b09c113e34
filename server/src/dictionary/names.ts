import type { Kind } from '@dental/core/kinds/kind';
import { nameIn, type Language } from '@dental/core/language';
import { isArabic } from '@dental/core/search/text';
import { entryOf, spelledWords } from './glossary';
import type { Profile } from './phrase-index';
import { readName } from './read-name';
import type { Listing } from './recognise';
import { weighKinds } from './weigh-kinds';
import { readWord } from './word-readings';

/** Whether the kind's own name already says this word, or says the same in other words. */
function isImplied(word: string, profile: Profile | undefined): boolean {
  const { senses, main, role } = readWord(word);
  if (role === 'filler') return true;
  if (profile?.names.flat().some((sense) => senses.has(sense))) return true;
  const isAnotherName = role === 'thing' || role === 'device' || (isArabic(word) && role === 'plain');
  return isAnotherName && profile?.described.has(main) === true;
}

/** Makers' names and codes read best in Latin letters, and an unknown word is left as it is. */
function translated(token: string, words: string[], language: Language): string {
  const [word = ''] = words;
  const entry = words.length === 1 && isArabic(word) !== (language === 'ar') ? entryOf(word) : undefined;
  if (!entry || /\d/.test(token + entry.english)) return token;
  if (language === 'ar') return (entry.role !== 'maker' && entry.arabic) || token;
  return /^[a-z]{3,}$/.test(entry.english) && entry.role !== 'aside' && entry.english !== 'pcs'
    ? entry.english.charAt(0).toUpperCase() + entry.english.slice(1)
    : entry.english;
}

/**
 * A product's name in the language that its list lacks: the kind's name, with the trade name and whatever else
 * tells it from others of its kind. Without a kind there is nothing to make one from, and the given name stands.
 */
export function missingName(language: Language, kind: Kind | null, { name, brand = '' }: Listing): string {
  if (!kind) return name;
  const evidence = weighKinds(readName(name, brand)).find(({ profile }) => profile.kind.code === kind.code);
  const tradeName = evidence?.matches.find(
    ({ phrase, quality }) => phrase.isTradeName && quality > 0.75,
  )?.phrase;
  const inTradeName = (word: string): boolean =>
    tradeName?.senses.some((sense) => readWord(word).senses.has(sense)) === true ||
    (spelledWords(tradeName?.text ?? '')
      .join('')
      .includes(word) &&
      word.length > 2);
  const brandWords = spelledWords(brand);

  const details = name.split(/[\s()]+/).flatMap((token) => {
    const words = spelledWords(token);
    const isSaid = (word: string): boolean =>
      brandWords.includes(word) || inTradeName(word) || isImplied(word, evidence?.profile);
    return words.every(isSaid) ? [] : translated(token, words, language);
  });
  const parts = [nameIn(language, kind), tradeName?.text ?? ''];
  return [...(language === 'ar' ? parts : parts.reverse()), ...details].join(' ').trim().replace(/ +/g, ' ');
}

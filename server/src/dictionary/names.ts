import type { Kind } from '@dental/core/kinds/kind';
import { nameIn, type Language } from '@dental/core/language';
import { hasDigit, isArabic } from '@dental/core/search/text';
import { entryOf, spelledWords } from './glossary';
import { phraseIndex, type Phrase, type Profile } from './phrase-index';
import { readName, type NameWord, type ReadName } from './read-name';
import type { Listing } from './recognise';
import { matchOf, type Match } from './weigh-kinds';

const LEAST_SPELLING = 0.75;

function longestTradeName(name: ReadName, tradeNames: Phrase[]): Match | undefined {
  return tradeNames
    .flatMap((phrase) => matchOf(name, phrase) ?? [])
    .filter(({ quality }) => quality >= LEAST_SPELLING)
    .sort((a, b) => b.score - a.score)[0];
}

/** Whether the kind's own name says this word, or says the same in other words. */
function isImplied({ text, senses, main, role }: NameWord, { names, described }: Profile): boolean {
  if (role === 'filler' || role === 'aside' || names.some((name) => name.some((sense) => senses.has(sense))))
    return true;
  return (
    described.has(main) && (role === 'thing' || role === 'device' || (role === 'plain' && isArabic(text)))
  );
}

function capitalised(word: string): string {
  return /^[a-z]{3,}$/.test(word) && word !== 'pcs' ? word.charAt(0).toUpperCase() + word.slice(1) : word;
}

/** Makers' names and codes read best in Latin letters, and an unknown word is left as it is. */
function translated(token: string, words: readonly string[], language: Language): string {
  const [word = ''] = words;
  if (language === 'en' && words.length === 1 && hasDigit(word) && /[ء-ي٠-٩]/.test(token)) return word;
  const isForeign = words.length === 1 && !hasDigit(word) && isArabic(word) === (language === 'en');
  const entry = isForeign ? entryOf(word) : undefined;
  if (!entry) return token;
  if (language === 'en') return capitalised(entry.english);
  return entry.role === 'maker' || word.length < 3 ? token : entry.arabic || token;
}

/**
 * A product's name in the language that its list lacks: the kind's name, with the trade name and whatever else
 * tells it from others of its kind. Without a kind there is nothing to make one from, and the given name stands.
 */
export function missingName(language: Language, kind: Kind | null, { name, brand = '' }: Listing): string {
  const indexed = kind && phraseIndex().byCode.get(kind.code);
  if (!indexed) return name;
  const read = readName(name, brand);
  const tradeName = longestTradeName(read, indexed.tradeNames);
  const inTradeName = read.words
    .filter((_, at) => (tradeName?.places ?? 0) & (1 << at))
    .map(({ text }) => text);
  // A trade name in Latin letters stands as the shop spelt it.
  const isTransliterated = inTradeName.some(isArabic);
  const kept = new Set(isTransliterated ? [] : inTradeName);
  const said = new Set([...spelledWords(brand), spelledWords(brand).join(''), ...inTradeName]);
  for (const word of read.words) if (isImplied(word, indexed.profile)) said.add(word.text);
  const details = name.split(/[\s()]+/).flatMap((token) => {
    const words = spelledWords(token);
    if (words.some((word) => kept.has(word))) return token;
    return words.every((word) => said.has(word)) ? [] : translated(token, words, language);
  });

  const kindName = nameIn(language, kind);
  const kindWords = spelledWords(kindName);
  // "Zetaplus Kit" before "Condensation Silicone Kit" says one word twice.
  const line = (tradeName && isTransliterated ? tradeName.phrase.text.split(' ') : []).filter(
    (word, at) => at === 0 || !kindWords.includes(word.toLowerCase()),
  );
  return [...(language === 'ar' ? [kindName, ...line] : [...line, kindName]), ...details].join(' ');
}

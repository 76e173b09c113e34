import { toLatinDigits } from '@dental/core/digits';
import type { Kind } from '@dental/core/kinds/kind';
import { nameIn, type Language } from '@dental/core/language';
import { hasDigit, isArabic } from '@dental/core/search/text';
import { entryOf, spelledWords, type Entry, type Role } from './glossary';
import { remembered } from './once';
import { phraseIndex, type Phrase, type Profile } from './phrase-index';
import { readName, type NameWord, type ReadName } from './read-name';
import type { Listing } from './recognise';
import { matchOf, type Match } from './weigh-kinds';

const LEAST_SPELLING = 0.75;
/** How many are in a pack. A size, as in "Taper 4 files", is no count. */
const PIECES =
  /(?:(?<![\p{L}\d./#-])\d{1,4} ?(?:pcs?|pieces?|قطعة|قطعه|قطع)|(?<=\(|- )\d{1,4} (?:files|capsules?|sheets))(?!\p{L})\.?/giu;
const PRAISE = /\b(?:high|best|top) quality\b/gi;
const QUALIFIERS: Role[] = ['detail', 'set', 'pack'];
const ARABIC_PLURALS = new Intl.PluralRules('ar');

const readKindName = remembered((name: string): ReadName => readName(name, ''));

function longestTradeName(name: ReadName, tradeNames: Phrase[]): Match | undefined {
  return tradeNames
    .flatMap((phrase) => matchOf(name, phrase) ?? [])
    .filter(({ quality }) => quality >= LEAST_SPELLING)
    .sort((a, b) => b.score - a.score)[0];
}

/** The words of a name that the kind's own name says too, in either language or in other words. */
function impliedWords({ words, mentions }: ReadName, { kind, names, described }: Profile): string[] {
  // "Celluloid" is said by سيلولويد, and "hand piece" by "handpiece".
  const own = [...names.flat(), ...readKindName(kind.nameAr).mentions.keys()];
  const places = own.reduce((all, sense) => all | (mentions.get(sense)?.places ?? 0), 0);
  // Beside the kind's whole name, or after "for", a thing is no synonym: "endo ruler ring", "sleeves for camera".
  const isStated = names.some((name) => name.every((sense) => mentions.has(sense)));
  const isSynonym = ({ text, main, role, isAside }: NameWord): boolean =>
    described.has(main) &&
    (role === 'device' ||
      (role === 'thing' && !isStated && !isAside) ||
      (role === 'plain' && isArabic(text)));
  return words
    .filter((word, at) => places & (1 << at) || ['filler', 'aside'].includes(word.role) || isSynonym(word))
    .map(({ text }) => text);
}

function capitalised(word: string): string {
  return /^[a-z]{3,}$/.test(word) ? word.charAt(0).toUpperCase() + word.slice(1) : word;
}

/** An unknown word is left as it is. */
function inEnglish(token: string): string {
  const [word = '', ...more] = spelledWords(token);
  if (more.length > 0) return token;
  if (hasDigit(word)) return /[ء-ي٠-٩]/.test(token) ? word : token;
  const entry = isArabic(word) ? entryOf(word) : undefined;
  return entry ? capitalised(entry.english) : token;
}

/** Makers' names and codes read best in Latin letters. */
function glossaryEntry(token: string): Entry | undefined {
  const [word = '', ...more] = spelledWords(token);
  const entry = more.length === 0 && word.length > 2 && !hasDigit(word) ? entryOf(word) : undefined;
  return entry?.arabic && entry.role !== 'maker' ? entry : undefined;
}

const isCountry = ({ english }: Entry): boolean => /^[A-Z]/.test(english);

/** Qualifiers keep their sense in any order, as does a lone word. "Temporary Crown", word by word, does not. */
function isTranslatable(entries: (Entry | undefined)[]): entries is Entry[] {
  return entries.every((entry) => entry && (entries.length === 1 || QUALIFIERS.includes(entry.role)));
}

/**
 * Words that stand together are translated together or not at all, since half of "Gold Plated" or "iLED Max" is
 * nonsense. "Kit" leads, as it does in Arabic, and Latin letters come last, so that the name changes script once.
 */
function inArabic(kindName: string, runs: string[][], isInTradeName: (token: string) => boolean): string[] {
  const [translated, countries, latin] = [new Set<Entry>(), new Set<Entry>(), [] as string[]];
  for (const run of runs) {
    const rest = run.filter((token) => {
      const entry = glossaryEntry(token);
      return !(entry && isCountry(entry) && countries.add(entry));
    });
    const entries = rest.map(glossaryEntry);
    if (!rest.some(isInTradeName) && isTranslatable(entries)) entries.forEach((one) => translated.add(one));
    else latin.push(...rest);
  }
  const words = (isSet: boolean): string[] =>
    [...translated, ...countries]
      .filter(({ role }) => (role === 'set') === isSet)
      .map(({ arabic }) => arabic);
  return [...words(true), kindName, ...words(false), ...latin];
}

function piecesIn(language: Language, count: number): string {
  if (language === 'en') return count === 1 ? '1 pc' : `${count} pcs`;
  const forms: Record<string, string> = { one: 'قطعة واحدة', two: 'قطعتان', few: `${count} قطع` };
  return forms[ARABIC_PLURALS.select(count)] ?? `${count} قطعة`;
}

/**
 * A product's name in the language that its list lacks: the kind's name, with the trade name and whatever else
 * tells it from others of its kind. Without a kind there is nothing to make one from, and the given name stands.
 */
export function missingName(language: Language, kind: Kind | null, { name, brand = '' }: Listing): string {
  const indexed = kind && phraseIndex().byCode.get(kind.code);
  if (!indexed) return name;
  const counts = [...toLatinDigits(name).matchAll(PIECES)].map(([text]) =>
    piecesIn(language, parseInt(text)),
  );
  const wording = toLatinDigits(name).replace(PIECES, ' - ').replace(PRAISE, ' - ');
  const read = readName(wording, brand);
  const tradeName = longestTradeName(read, indexed.tradeNames);
  const inTradeName = read.words
    .filter((_, at) => (tradeName?.places ?? 0) & (1 << at))
    .map(({ text }) => text);
  // A trade name in Latin letters stands as the shop spelt it.
  const isTransliterated = inTradeName.some(isArabic);
  const kept = new Set(isTransliterated ? [] : inTradeName);
  const said = new Set([
    ...spelledWords(brand),
    spelledWords(brand).join(''),
    ...inTradeName,
    ...impliedWords(read, indexed.profile),
  ]);
  const runs: string[][] = [[]];
  const isInTradeName = (token: string): boolean => spelledWords(token).some((word) => kept.has(word));
  for (const token of wording.split(/[\s()]+/)) {
    if (isInTradeName(token) || spelledWords(token).some((word) => !said.has(word))) runs.at(-1)?.push(token);
    else runs.push([]);
  }

  const kindName = nameIn(language, kind);
  const kindWords = spelledWords(kindName);
  // "Zetaplus Kit" before "Condensation Silicone Kit" says one word twice.
  const line = (tradeName && isTransliterated ? tradeName.phrase.text.split(' ') : []).filter(
    (word, at) => at === 0 || !kindWords.includes(word.toLowerCase()),
  );
  const parts =
    language === 'ar'
      ? [...inArabic(kindName, runs, isInTradeName), ...line]
      : [...line, kindName, ...runs.flat().map(inEnglish)];
  return [...parts, ...(counts.length > 0 ? [`(${counts.join(' + ')})`] : [])].join(' ');
}

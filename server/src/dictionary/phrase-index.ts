import type { Kind } from '@dental/core/kinds/kind';
import { addTo, stemOf, Vocabulary } from '@dental/core/search/vocabulary';
import { dictionary, type Shelf } from './dictionary';
import { glossary, roleOf, senseOf, spelledWords } from './glossary';
import { once } from './once';

/** A kind, with what is looked up about it for every name. */
export interface Profile {
  kind: Kind;
  /** The senses of its English name, and of its Arabic one. */
  names: string[][];
  /** The senses of its names and terms, and of its field: endo, ortho. */
  described: Set<string>;
  isDevice: boolean;
  isSet: boolean;
}

/** A name, term or trade name of a kind. */
export interface Phrase {
  profile: Profile;
  text: string;
  isTradeName: boolean;
  senses: string[];
  /** "K file" and "Fuji 2" mean nothing once their words stand apart. */
  mustAdjoin: boolean;
}

interface PhraseIndex {
  /** Each phrase is filed once, under its rarest sense. */
  phrases: ReadonlyMap<string, Phrase[]>;
  byCode: ReadonlyMap<string, { profile: Profile; tradeNames: Phrase[] }>;
  kindsBySense: ReadonlyMap<string, Set<Profile>>;
  /** The senses of two or three words that may be written as one: "rubberdam". */
  runTogether: ReadonlyMap<string, string[]>;
  vocabulary: Vocabulary;
}

function tellingWords(text: string): string[] {
  return spelledWords(text).filter((word) => roleOf(word) !== 'filler');
}

function shelfWithCode(code?: string | null): Shelf | undefined {
  return dictionary().shelves.find((shelf) => shelf.code === code);
}

function profileOf(kind: Kind): Profile {
  const group = shelfWithCode(shelfWithCode(kind.shelf)?.parent);
  const field = tellingWords(`${group?.nameEn} ${group?.nameAr}`).filter((word) => roleOf(word) !== 'thing');
  const names = [kind.nameEn, kind.nameAr].map(tellingWords);
  const [english = [], arabic = []] = names.map((words) => words.map(roleOf));
  return {
    kind,
    names: names.map((words) => words.map(senseOf)),
    described: new Set([...field, ...names.flat(), ...kind.terms.flatMap(tellingWords)].map(senseOf)),
    isDevice: [...english, ...arabic, ...field.map(roleOf)].includes('device'),
    isSet: english.includes('set') && arabic.includes('set'),
  };
}

function keyOf(senses: string[]): string {
  return senses.toSorted().join();
}

function runsIn(words: readonly string[]): [string, string[]][] {
  return words
    .flatMap((_, at) => [words.slice(at, at + 2), words.slice(at, at + 3)])
    .filter((run) => run.length > 1)
    .map((run): [string, string[]] => [stemOf(run.join('')), run.map(senseOf)])
    .filter(([joined]) => joined.length > 3 && /^\D/.test(joined));
}

export const phraseIndex = once((): PhraseIndex => {
  const spellings = new Set(glossary().byWord.keys());
  const runTogether = new Map<string, string[]>();
  const kindsBySense = new Map<string, Set<Profile>>();

  const phraseOf = (profile: Profile, text: string, isTradeName: boolean): Phrase => {
    const words = isTradeName ? spelledWords(text) : tellingWords(text);
    const senses = [...new Set(words.map(senseOf))];
    for (const word of words) spellings.add(word);
    for (const sense of senses) kindsBySense.set(sense, (kindsBySense.get(sense) ?? new Set()).add(profile));
    for (const [joined, parts] of runsIn(words)) runTogether.set(joined, parts);
    const mustAdjoin = words.some((word) => (isTradeName ? word.length <= 2 : /^[a-z]$/.test(word)));
    return { profile, text, isTradeName, senses, mustAdjoin };
  };
  const profiles = dictionary().kinds.map(profileOf);
  const namedBy = new Map(profiles.flatMap((profile) => profile.names.map((name) => [keyOf(name), profile])));
  const byCode = new Map<string, { profile: Profile; tradeNames: Phrase[] }>();
  const all = profiles.flatMap((profile) => {
    const { code, nameEn, nameAr, terms } = profile.kind;
    const described = [nameEn, nameAr, ...terms].map((text) => phraseOf(profile, text, false));
    // Translations of a term come to the same senses, and a kind's name is not another kind's term.
    const own = [...new Map(described.map((phrase) => [keyOf(phrase.senses), phrase]))]
      .filter(([key]) => (namedBy.get(key) ?? profile) === profile || profile.names.map(keyOf).includes(key))
      .map(([, phrase]) => phrase);
    const tradeNames = profile.kind.tradeNames.map((text) => phraseOf(profile, text, true));
    byCode.set(code, { profile, tradeNames });
    return [...own, ...tradeNames];
  });

  const phrases = new Map<string, Phrase[]>();
  const spread = (sense: string): number => kindsBySense.get(sense)?.size ?? 0;
  for (const phrase of all) {
    const [rarest] = phrase.senses.toSorted((a, b) => spread(a) - spread(b));
    if (rarest !== undefined) addTo(phrases, rarest, phrase);
  }
  const longPairs = [...runTogether].filter(([joined, senses]) => joined.length > 6 && senses.length === 2);
  const vocabulary = new Vocabulary([...spellings, ...longPairs.map(([joined]) => joined)]);
  return { phrases, byCode, kindsBySense, runTogether, vocabulary };
});

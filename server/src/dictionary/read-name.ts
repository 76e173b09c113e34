import { writeSpeltWords } from '@dental/core/search/letter-names';
import { hasDigit, normalise, wordsOf } from '@dental/core/search/text';
import { roleOf, senseOf, spelledWords, type Role } from './glossary';
import { phraseIndex, type Profile } from './phrase-index';
import { isKnown, readWord, soundedTogether, type WordReading } from './word-readings';

export interface NameWord extends Omit<WordReading, 'rarity'> {
  text: string;
  /** How much it says about what the product is. */
  weight: number;
  /** It tells what the product is for, or what comes with it. */
  isAside: boolean;
}

/** Where a name has a sense: a bit for each of its words. */
export interface Mention {
  places: number;
  quality: number;
  /** The kinds that use it. */
  kinds: ReadonlySet<Profile> | undefined;
}

export interface ReadName {
  words: NameWord[];
  mentions: Map<string, Mention>;
  /** The places of the things that come after "with": they are in the box, and are not the product. */
  extras: number;
  isSet: boolean;
  /** It is sold by weight or volume. */
  isWeighed: boolean;
}

/** Places are bits of one integer, and a name has said what it is long before its thirtieth word. */
const MOST_WORDS = 30;
const LONGEST_WORD = 30;
const ASIDE = 0.5;
const LETTER = 0.8;
const REPEAT = 0.2;
// prettier-ignore
const ROLE_WEIGHTS: Record<Role, number> = {
  plain: 1, thing: 1, device: 0.8, set: 0.7, pack: 0.6, detail: 0.55, maker: 0.3, aside: 0.1, filler: 0.1,
};
/** A wire's two sides in thousandths of an inch, which is all that many rows say of its shape: 16x22, .017 x .025. */
const TWO_SIDES = /(?:^|[^\d.])(?:0?\.0|0)?(?:1[4-9]|2[01]) ?[x*] ?(?:0?\.0|0)?(?:1[6-9]|2[0-8])(?! ?[\dcm])/;
/** Brackets that end a name and open with a count list what is in the box: (18pcs & 3 drills). */
const CONTENTS = /\((?= ?\d[^()]*\) *$)/;

function writtenWords(name: string): string[] {
  const text = writeSpeltWords(
    normalise(name.slice(0, MOST_WORDS * LONGEST_WORD).replace(CONTENTS, ' with ')),
    isKnown,
  );
  return wordsOf(TWO_SIDES.test(text) ? `rectangular ${text}` : text)
    .filter((word) => word.length <= LONGEST_WORD)
    .slice(0, MOST_WORDS);
}

function nameWords(name: string, brand: string): NameWord[] {
  const brandWords = spelledWords(brand);
  const words: NameWord[] = [];
  let isAside = false;
  for (const text of writtenWords(name)) {
    const reading = readWord(text);
    const isMakers = brandWords.includes(text) && reading.role !== 'thing';
    const role = isMakers ? 'maker' : reading.role;
    const opensAside = role === 'aside' || (text.startsWith('لل') && role !== 'filler');
    isAside ||= opensAside && words.some((word) => word.weight >= ROLE_WEIGHTS.pack);
    const most = /^[\d.]/.test(text) ? ROLE_WEIGHTS.detail : text.length === 1 ? LETTER : 1;
    const weight =
      Math.min(ROLE_WEIGHTS[role], most) *
      reading.rarity *
      (isAside ? ASIDE : 1) *
      (words.some((word) => word.main === reading.main) ? REPEAT : 1);
    // A maker's name is never a slip for something else.
    const senses = isMakers && !isKnown(text) ? new Map<string, number>() : reading.senses;
    words.push({ text, senses, main: reading.main, role, isAside, weight });
  }
  return words;
}

/** What neighbouring words mean as one: "hand piece", "Z.O.E", "زيتا بلس". */
function joinedSenses(joined: string, first: NameWord, count: number): [string, number][] {
  if (joined.length < 4 && joined.length > count && count < 3 && !hasDigit(joined)) return [];
  if (isKnown(joined)) return [[senseOf(joined), 1]];
  const mayBeBorrowed = count === 2 && first.role !== 'thing' && /^[ء-ي]+$/.test(joined);
  return mayBeBorrowed ? soundedTogether(joined) : [];
}

export function readName(name: string, brand: string): ReadName {
  const { kindsBySense } = phraseIndex();
  const words = nameWords(name, brand);
  const mentions = new Map<string, Mention>();
  const mention = (senses: Iterable<[string, number]>, places: number): void => {
    for (const [sense, quality] of senses) {
      const earlier = mentions.get(sense);
      if (earlier?.quality === quality) earlier.places |= places;
      else if (quality > (earlier?.quality ?? 0))
        mentions.set(sense, { places, quality, kinds: kindsBySense.get(sense) });
    }
  };
  words.forEach((word, first) => {
    mention(word.senses, 1 << first);
    if (/^\d/.test(word.text)) return;
    let joined = word.text;
    for (let count = 2; count <= 3 && first + count <= words.length; count++) {
      joined += words[first + count - 1]?.text;
      const senses = joinedSenses(joined, word, count);
      mention(senses, ((1 << count) - 1) << first);
      if (senses.length > 0 && roleOf(joined) === 'maker') {
        for (const part of words.slice(first, first + count)) part.role = 'maker';
      }
    }
  });
  const withAt = words.findIndex(({ main, isAside }) => isAside && main === senseOf('with'));
  return {
    words,
    mentions,
    extras: words.reduce(
      (all, { role }, at) => (withAt >= 0 && at > withAt && role === 'thing' ? all | (1 << at) : all),
      0,
    ),
    isSet: words.some(({ role }) => role === 'set'),
    isWeighed: words.some(({ text }) => /^[\d.]+(?:g|ml)$/.test(text)),
  };
}

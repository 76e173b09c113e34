import type { Kind } from '@dental/core/kinds/kind';
import { hasDigit } from '@dental/core/search/text';
import { remembered } from './once';
import { readName, type NameWord, type ReadName } from './read-name';
import { weighKinds, type Evidence } from './weigh-kinds';
import type { Profile } from './phrase-index';

export interface Listing {
  /** In Arabic, English or both. */
  name: string;
  brand?: string;
  /** The shop's own heading for it. */
  category?: string;
}

export interface Recognition {
  kind: Kind | null;
  sure: boolean;
  /** Other likely kinds, best first, for a manager to pick from. */
  alternatives: Kind[];
}

const MOST_ALTERNATIVES = 5;
/** Scores are in words: about 1.2 for each that a kind explains. */
const LEAST_SCORE = 0.6;
const SURE_SCORE = 0.95;
const SURE_LEAD = 0.45;
const SURE_SPELLING = 0.8;
const SURE_TRADE_NAME = 0.83;
const SURE_SHARE = 0.68;
const LEAST_SHARE = 0.5;
/** A word is an everyday one if more kinds than this use it. */
const COMMON_WORD = 3;
const HEADING = { sameKind: 0.35, sameShelf: 0.25 };

const kindsUnder = remembered((heading: string): Evidence[] =>
  weighKinds(readName(heading, '')).filter(({ matches }) => matches.length > 0),
);

function favourHeading(candidates: Evidence[], headed: Evidence[]): void {
  for (const candidate of candidates) {
    const { profile } = candidate;
    if (headed.some((other) => other.profile === profile)) candidate.score += HEADING.sameKind;
    else if (headed[0]?.profile.kind.shelf === profile.kind.shelf) candidate.score += HEADING.sameShelf;
  }
  candidates.sort((a, b) => b.score - a.score);
}

/** The share of the words, by weight, that the kind accounts for. Asides, makers, sizes and colours don't count. */
function shareExplained(
  { words }: ReadName,
  { explained }: Evidence,
  counts: (word: NameWord) => boolean,
): number {
  let [part, whole] = [0, 0];
  words.forEach((word, at) => {
    const isExplained = (explained & (1 << at)) !== 0;
    if (isExplained) part += word.weight;
    if (isExplained || (!word.isAside && word.role === 'plain' && !hasDigit(word.text) && counts(word)))
      whole += word.weight;
  });
  return part / whole;
}

function statesNameOf(name: ReadName, { names }: Profile): boolean {
  return names.some((senses) => senses.every((sense) => name.mentions.has(sense)));
}

/** One everyday word is no proof beside a word that nobody knows: "car oil", "phone holder". */
function restsOnCommonWord(name: ReadName, best: Evidence): boolean {
  const senses = best.matches[0]?.phrase.senses ?? [];
  return (
    senses.length < 2 && senses.every((sense) => (name.mentions.get(sense)?.kinds?.size ?? 0) > COMMON_WORD)
  );
}

function describesSomeKind(name: ReadName, { main }: NameWord): boolean {
  return [...(name.mentions.get(main)?.kinds ?? [])].some(({ described }) => described.has(main));
}

function isLikely(name: ReadName, best: Evidence): boolean {
  if (best.score < LEAST_SCORE) return false;
  // Among thousands of trade names, any short Latin word is nearly one of them.
  const isNearMiss = ({ text, senses }: NameWord, at: number): boolean =>
    !(best.explained & (1 << at)) || (/^[a-z]{1,6}$/.test(text) && Math.max(...senses.values()) < 1);
  if (!best.matches.some(({ phrase }) => !phrase.isTradeName) && name.words.every(isNearMiss)) return false;
  return best.matches.length > 0 || shareExplained(name, best, () => true) > LEAST_SHARE;
}

/** A narrow lead is enough for a phrase that holds the other's and more: "round diamond bur" over "diamond bur". */
function leads(best: Evidence, next: Evidence): boolean {
  const [own, other] = [placesOf(best), placesOf(next)];
  const saysMore = own !== other && (own & other) === other;
  return best.score - next.score >= (saysMore ? SURE_LEAD / 3 : SURE_LEAD);
}

/** In "Foo Resin Cement" the unknown word may be all that tells one resin cement from its neighbour on the shelf. */
function mayBeNeighbour(name: ReadName, { profile, matches, explained }: Evidence): boolean {
  if (
    statesNameOf(name, profile) ||
    matches.some(({ phrase, quality }) => phrase.isTradeName && quality >= SURE_TRADE_NAME)
  )
    return false;
  const hasUnknownWord = name.words.some(
    ({ text, role, isAside }, at) =>
      role === 'plain' && !isAside && !(explained & (1 << at)) && /^\D{3}/.test(text),
  );
  const said = matches.flatMap(({ phrase }) => (phrase.isTradeName ? [] : phrase.senses));
  const [first] = said;
  if (first === undefined) return true;
  return (
    hasUnknownWord &&
    [...(name.mentions.get(first)?.kinds ?? [])].some(
      (other) =>
        other !== profile &&
        other.kind.shelf === profile.kind.shelf &&
        said.every((sense) => other.described.has(sense)),
    )
  );
}

function placesOf({ matches }: Evidence): number {
  return matches.reduce((all, { places }) => all | places, 0);
}

function asidesOf({ words }: ReadName): number {
  return words.reduce((all, { isAside }, at) => (isAside ? all | (1 << at) : all), 0);
}

/** "Endo ruler metal" holds both "endo ruler" and "metal ruler", and only a trade name could settle it. */
function isContested(name: ReadName, best: Evidence, others: Evidence[]): boolean {
  if (best.matches.some(({ phrase }) => phrase.isTradeName)) return false;
  const asides = asidesOf(name);
  const claimed = placesOf(best) | best.inFamily;
  return others.some(({ matches }) =>
    matches.some(
      ({ phrase, places, quality }) =>
        quality === 1 &&
        (phrase.isTradeName || phrase.senses.length > 1) &&
        !(places & asides) &&
        places & ~claimed,
    ),
  );
}

function isSure(name: ReadName, best: Evidence, others: Evidence[]): boolean {
  const [next] = others;
  const [match] = best.matches;
  if (!match || best.score < SURE_SCORE || (next && !leads(best, next))) return false;
  const isOneWord = match.phrase.senses.length === 1 || (match.places & (match.places - 1)) === 0;
  if (isOneWord && match.quality < SURE_SPELLING) return false;
  // In "cartridge for turbine" the turbine is only what the product fits.
  if (!(placesOf(best) & ~asidesOf(name))) return false;
  if (mayBeNeighbour(name, best) || isContested(name, best, others)) return false;
  const namesAnotherThing = name.words.some(
    ({ role, isAside }, at) =>
      !isAside && !(best.explained & (1 << at)) && (role === 'thing' || role === 'device' || role === 'set'),
  );
  const isStrict = restsOnCommonWord(name, best) && !statesNameOf(name, best.profile);
  return (
    !namesAnotherThing &&
    shareExplained(name, best, (word) => isStrict || describesSomeKind(name, word)) > SURE_SHARE
  );
}

/** What sort of product a row of a price list is. A kind that is not sure is a guess for a manager to confirm. */
export function recogniseKind({ name, brand = '', category = '' }: Listing): Recognition {
  const read = readName(name, brand);
  const headed = kindsUnder(category);
  const candidates = weighKinds(read);
  favourHeading(candidates, headed);
  const best = candidates.find((candidate) => isLikely(read, candidate));
  const rivals = candidates.filter((candidate) => candidate !== best);
  const kind = (best ?? headed[0])?.profile.kind ?? null;
  const others = new Set(
    [...candidates.slice(0, MOST_ALTERNATIVES + 1), ...headed].map((one) => one.profile.kind),
  );
  return {
    kind,
    sure: best !== undefined && isSure(read, best, rivals),
    alternatives: [...others].filter((other) => other !== kind).slice(0, MOST_ALTERNATIVES),
  };
}

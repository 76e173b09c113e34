import { phraseIndex, type Phrase, type Profile } from './phrase-index';
import type { Mention, NameWord, ReadName } from './read-name';

/** A phrase that a name holds whole. Places are bits, one for each word of the name. */
export interface Match {
  phrase: Phrase;
  places: number;
  /** How well its worst-spelt word matched. */
  quality: number;
  /** What each of its words counts for. */
  credit: number;
  score: number;
}

/** The case for one kind. */
export interface Evidence {
  profile: Profile;
  /** Best first. */
  matches: Match[];
  /** The places of the words that the kind accounts for. */
  explained: number;
  /** The places of another kind's trade name, which covers this kind too. */
  inFamily: number;
  score: number;
}

/** What a word counts for, by how the kind accounts for it. */
const CREDIT = { tradeName: 1.25, furtherPhrase: 0.75, scattered: 0.85, family: 0.9, loose: 0.5, rare: 0.25 };
const LOOSE_TRADE_WORD = 0.7;
const BONUS = { longerPhrase: 0.12, wholeName: 0.3, popular: 0.01 };
const PENALTY = { otherThing: 0.9, notASet: 0.3, weighedDevice: 0.8 };
/** A word that more kinds use than this brings none of them up beside a whole phrase. */
const COMMON_WORD = 4;

/** Whether the phrase's words stand side by side somewhere, though some may be said again elsewhere. */
function adjoin(mentions: Mention[], places: number): boolean {
  for (let rest = places; rest !== 0;) {
    const run = rest & ~(rest + (rest & -rest));
    if (mentions.every((mention) => mention.places & run)) return true;
    rest &= ~run;
  }
  return false;
}

export function matchOf(name: ReadName, phrase: Phrase): Match | null {
  const mentions: Mention[] = [];
  let [places, quality, qualities] = [0, 1, 0];
  for (const sense of phrase.senses) {
    const mention = name.mentions.get(sense);
    if (!mention) return null;
    mentions.push(mention);
    places |= mention.places;
    quality = Math.min(quality, mention.quality);
    qualities += mention.quality;
  }
  const isWhole = adjoin(mentions, places);
  if (!isWhole && (phrase.mustAdjoin || mentions.some((one) => !(one.places & ~name.extras)))) return null;
  const spelling = qualities / mentions.length;
  // Coined names lie close together, so a slip counts twice against one.
  const credit =
    spelling * (phrase.isTradeName ? CREDIT.tradeName * spelling : 1) * (isWhole ? 1 : CREDIT.scattered);
  let weight = 0;
  name.words.forEach((word, at) => (weight += places & (1 << at) ? word.weight : 0));
  return { phrase, places, quality, credit, score: credit * weight };
}

/** The phrases that a name holds, less a trade name that is only part of another kind's longer one. */
function matchesIn(name: ReadName): Match[] {
  const matches = [...name.mentions.keys()]
    .flatMap((sense) => phraseIndex().phrases.get(sense) ?? [])
    .flatMap((phrase) => matchOf(name, phrase) ?? []);
  const exact = matches.filter(({ phrase, quality }) => phrase.isTradeName && quality === 1);
  const isOutgrown = ({ phrase, places }: Match): boolean =>
    phrase.isTradeName &&
    exact.some(
      (other) =>
        other.phrase.profile !== phrase.profile &&
        other.places !== places &&
        (other.places & places) === places,
    );
  return matches.filter((match) => !isOutgrown(match));
}

/**
 * A trade name may cover a family: "Charisma Flow" is no Charisma composite. It counts for another kind too, if
 * that kind has a phrase in the name which says more than the trade name's own kind can.
 */
function familyPlaces(name: ReadName, evidence: Evidence, tradeName: Match): number {
  const owner = tradeName.phrase.profile;
  const isNeighbour = evidence.profile.kind.shelf === owner.kind.shelf;
  const saysMore = evidence.matches.some(({ phrase, places }) =>
    name.words.some(
      (word, at) =>
        places & ~tradeName.places & (1 << at) &&
        !word.isAside &&
        !owner.described.has(word.main) &&
        (word.role === 'thing' || (phrase.senses.length > 1 && (word.role !== 'detail' || isNeighbour))),
    ),
  );
  if (!saysMore) return 0;
  const isCoined = ({ main }: NameWord): boolean => !owner.described.has(main);
  return name.words.reduce((all, word, at) => (isCoined(word) ? all | (1 << at) : all), 0) & tradeName.places;
}

function score(name: ReadName, evidence: Evidence, tradeName: Match | undefined): void {
  const { profile, matches } = evidence;
  const credits = name.words.map(() => 0);
  const credit = (places: number, amount: number): void => {
    evidence.explained |= places;
    for (let at = 0; places >> at !== 0; at++) {
      if (places & (1 << at)) credits[at] = Math.max(credits[at] ?? 0, amount);
    }
  };
  matches.sort((a, b) => b.score - a.score);
  matches.forEach((match, rank) => credit(match.places, match.credit * (rank ? CREDIT.furtherPhrase : 1)));
  if (tradeName)
    credit((evidence.inFamily = familyPlaces(name, evidence, tradeName)), CREDIT.family * tradeName.credit);
  for (const [sense, { places, quality, kinds }] of name.mentions) {
    const loose = quality * (CREDIT.loose + CREDIT.rare / (kinds?.size ?? Infinity));
    if (profile.described.has(sense)) credit(places, loose);
    else if (kinds?.has(profile)) credit(places, loose * LOOSE_TRADE_WORD);
  }

  if (profile.isDevice) {
    name.words.forEach(({ role }, at) => role === 'device' && credit(1 << at, CREDIT.loose));
  }

  let total = BONUS.longerPhrase * (matches[0]?.score ?? 0);
  name.words.forEach(({ weight, role, isAside }, at) => {
    total += (credits[at] ?? 0) * weight;
    if (!credits[at] && !isAside && (role === 'thing' || role === 'device')) total -= PENALTY.otherThing;
  });
  const shares = profile.names.map(
    (senses) => senses.filter((sense) => name.mentions.has(sense)).length / senses.length,
  );
  total += BONUS.wholeName * Math.max(...shares) ** 2;
  if (profile.isSet && !name.isSet && !matches[0]?.phrase.isTradeName) total -= PENALTY.notASet;
  if (profile.isDevice && name.isWeighed) total -= PENALTY.weighedDevice;
  // Between equals, the kind with more names is the one that shops sell more of.
  evidence.score =
    total + BONUS.popular * Math.log(1 + profile.kind.terms.length + profile.kind.tradeNames.length);
}

/** The kinds that a name may be, likeliest first. */
export function weighKinds(name: ReadName): Evidence[] {
  const found = new Map<Profile, Evidence>();
  const evidenceOf = (profile: Profile): Evidence => {
    let evidence = found.get(profile);
    if (!evidence)
      found.set(profile, (evidence = { profile, matches: [], explained: 0, inFamily: 0, score: 0 }));
    return evidence;
  };
  let tradeName: Match | undefined;
  for (const match of matchesIn(name)) {
    evidenceOf(match.phrase.profile).matches.push(match);
    if (match.phrase.isTradeName && match.score > (tradeName?.score ?? 0)) tradeName = match;
  }
  const hasPhrase = found.size > 0;
  for (const [sense, { kinds }] of name.mentions) {
    if (kinds && sense.length > 2 && (!hasPhrase || kinds.size <= COMMON_WORD)) kinds.forEach(evidenceOf);
  }
  for (const evidence of found.values()) score(name, evidence, tradeName);
  return [...found.values()].sort((a, b) => b.score - a.score);
}

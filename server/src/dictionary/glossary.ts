import { normalise, wordsOf } from '@dental/core/search/text';
import { stemOf } from '@dental/core/search/vocabulary';
import { z } from 'zod';
import { listIn, readTable } from './dictionary';
import { once, remembered } from './once';

/**
 * What a word does in a name. A `thing` says what the product is, so "bur holder" is no bur. A `device` is a thing that
 * is not sold by the gram. A `set` makes a kit of it, a `pack` may be only its packaging, and a `detail` its colour, size or origin. What follows an `aside`
 * ("for", "with") is about another product.
 */
const role = z.enum(['plain', 'thing', 'device', 'set', 'pack', 'detail', 'aside', 'filler', 'maker']);
export type Role = z.output<typeof role>;

/** A word of the trade, which all its spellings and translations stand for. */
export interface Entry {
  sense: string;
  english: string;
  arabic: string;
  role: Role;
}

interface Glossary {
  byWord: ReadonlyMap<string, Entry>;
  /** The pieces that makers coin names from, longest first: a name in "-cem" is likely a cement. */
  coinages: { piece: string; sense: string }[];
}

export const spelledWords = remembered((text: string): readonly string[] => wordsOf(normalise(text)));

export const glossary = once((): Glossary => {
  const byWord = new Map<string, Entry>();
  const add = (english: string, arabic: string, wordRole: Role, others: string[]): string => {
    const entry = { sense: stemOf(spelledWords(english).join('')), english, arabic, role: wordRole };
    for (const words of [english, arabic, ...others].map(spelledWords)) {
      if (words.length > 0) byWord.set(words.join(''), entry);
    }
    return entry.sense;
  };
  for (const row of readTable<'english' | 'arabic'>('makers.csv')) add(row.english, row.arabic, 'maker', []);
  const coinages = readTable<'english' | 'arabic' | 'role' | 'also' | 'in_trade_names'>('words.csv')
    .flatMap((row) => {
      const sense = add(row.english, row.arabic, role.parse(row.role || 'plain'), listIn(row.also));
      return listIn(row.in_trade_names).map((piece) => ({ piece, sense }));
    })
    .sort((a, b) => b.piece.length - a.piece.length);
  // A word as it is spelt comes before another's stem: ماني is a maker, and ألماني is German.
  const stems = [...byWord].map(([word, entry]) => [stemOf(word), entry] as const);
  return { byWord: new Map([...stems, ...byWord]), coinages };
});

export function entryOf(word: string): Entry | undefined {
  const { byWord } = glossary();
  return byWord.get(word) ?? byWord.get(stemOf(word));
}

/** One form for a word's plurals, spellings and translations. */
export function senseOf(word: string): string {
  return entryOf(word)?.sense ?? stemOf(word);
}

export function roleOf(word: string): Role {
  return entryOf(word)?.role ?? 'plain';
}

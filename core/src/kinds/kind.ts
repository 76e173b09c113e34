import { z } from 'zod';

/**
 * What tells one variant of a kind from the next: a shade (A2), a letter (M, Large), an ISO size (#25 21 mm), a
 * wire (.016 x .022 upper), a gauge (27G), a suture (3-0), a tooth (36), a number (No. 15), a measure (5 ml), or a
 * named form (Ball, Blue). With `none` only the pack differs.
 */
export const sizing = z.enum([
  'none',
  'shade',
  'letter',
  'iso',
  'wire',
  'gauge',
  'suture',
  'tooth',
  'number',
  'measure',
  'form',
]);
export type Sizing = z.output<typeof sizing>;

const words = z.string().trim().min(1);

/** One sort of thing that dental shops sell. Products of one kind are each other's other brands and substitutes. */
export const kind = z.object({
  code: words.describe("What a product's `item` holds"),
  shelf: words,
  drawing: words,
  nameEn: words,
  nameAr: words,
  terms: z.array(words).describe('What clinics, students, textbooks and sellers call it'),
  tradeNames: z.array(words).describe("Makers' product lines"),
  sizing,
  usualSize: z.string().describe('What is meant when no size is said, or empty'),
  worn: z.boolean().describe('The size depends on the buyer'),
  usedWith: z.array(words).describe('Codes of other kinds'),
});
export type Kind = z.output<typeof kind>;

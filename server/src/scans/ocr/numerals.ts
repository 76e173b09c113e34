import { likeness, shapeOf } from './glyph';
import glyphShapes from './glyph-shapes.json';
import type { Mark } from './marks';
import { boxAround, heightOf, middleOf, splitAtGaps, widthOf, type Box, type Raster } from './raster';
import type { Word } from './words';

// Tesseract's Arabic model misreads ٠ to ٩ nearly always, so they are found by their shapes before it looks.

const KNOWN_SHAPES = Object.entries(glyphShapes).flatMap(([glyph, shapes]) =>
  shapes.map((shape) => ({ glyph, shape: Array.from(shape, Number) })),
);
const LEAST_LIKENESS = 0.8;
const SURE_LIKENESS = 0.88;
/** Over the next likest digit: a blurred ٣ is nearly a ٢. */
const SURE_LEAD = 0.02;
/** As shares of a digit's height. */
const SPACE = 0.36;
const WIDEST_DIGIT_GAP = 0.75;

interface Glyph extends Box {
  marks: Mark[];
  /** Empty for anything that can't be part of a number. */
  text: string;
  isSure: boolean;
}

export interface Numeral extends Word {
  marks: Mark[];
}

const isDigit = (glyph: Pick<Glyph, 'text'>): boolean => /[٠-٩]/.test(glyph.text);

function recognise(page: Raster, marks: Mark[], unit: number): Glyph {
  const glyph = { ...boxAround(marks), marks, text: '', isSure: false };
  if (marks.length > 1 || heightOf(glyph) < 0.55 * unit || widthOf(glyph) > 1.1 * heightOf(glyph))
    return glyph;
  const shape = shapeOf(page, marks[0]!);
  const [best, ...others] = KNOWN_SHAPES.map((known) => ({
    text: known.glyph,
    score: likeness(shape, known.shape),
  })).sort((a, b) => b.score - a.score);
  if (!best || best.score <= LEAST_LIKENESS) return glyph;
  const rival = others.find(({ text }) => text !== best.text && isDigit({ text }));
  const isSure = best.score >= SURE_LIKENESS && best.score - (rival?.score ?? 0) >= SURE_LEAD;
  return { ...glyph, text: best.text, isSure };
}

/** A small mark beside a digit: a zero floats, a full stop sits on the line, and a dash is long. */
function smallSign(glyph: Glyph, digit: Glyph): string {
  const size = heightOf(digit);
  if (glyph.marks.length > 1 || heightOf(glyph) > 0.45 * size || widthOf(glyph) > 0.9 * size) return '';
  if (widthOf(glyph) > 1.5 * heightOf(glyph)) return '-';
  const depth = (middleOf(glyph) - digit.top) / size;
  return depth > 0.76 ? '.' : depth > 0.25 ? '٠' : '';
}

/** The Arabic-Indic numbers that stand as words of their own in a cell, with a list's dash or full stop. */
export function findNumerals(page: Raster, cell: Mark[], unit: number): Numeral[] {
  const glyphs = splitAtGaps(cell, -2).map((marks) => recognise(page, marks, unit));
  const gapBefore = (index: number): number =>
    (glyphs[index]?.left ?? Infinity) - (glyphs[index - 1]?.right ?? -Infinity);
  const numerals: Numeral[] = [];
  for (let first = 0; first < glyphs.length; first++) {
    const lead = glyphs[first]!;
    if (!isDigit(lead)) continue;
    const size = heightOf(lead);
    let [digits, end] = [lead.text, first + 1];
    for (; gapBefore(end) < WIDEST_DIGIT_GAP * size; end++) {
      const next = glyphs[end]!;
      if (isDigit(next) && Math.abs(next.top - lead.top) < 0.4 * size) digits += next.text;
      else if (smallSign(next, lead) === '٠') digits += '٠';
      else break;
    }
    const sign = gapBefore(first) < size ? smallSign(glyphs[first - 1]!, lead).replace('٠', '.') : '';
    const start = sign ? first - 1 : first;
    const isNumbering = end === glyphs.length && sign !== '';
    const standsAlone = gapBefore(end) >= SPACE * size && (isNumbering || gapBefore(start) >= SPACE * size);
    if (standsAlone) {
      const parts = glyphs.slice(start, end);
      const isSure = parts.filter(isDigit).every((part) => part.isSure);
      const marks = parts.flatMap((part) => part.marks);
      numerals.push({ ...boxAround(parts), marks, text: digits + sign, confidence: isSure ? 90 : 50 });
    }
    first = end - 1;
  }
  return numerals;
}

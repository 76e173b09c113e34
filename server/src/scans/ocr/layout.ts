import { eraseRules, findMarks, letterHeight, type Mark } from './marks';
import { boxAround, heightOf, middleOf, splitAtGaps, widthOf, type Raster } from './raster';
import { straighten } from './straighten';

export interface Layout {
  page: Raster;
  /** The height of a tall letter. */
  unit: number;
  /** Top to bottom. A row has several cells, left to right, where wide gaps part it. */
  rows: Mark[][][];
}

const CELL_GAP = 1.8;
/** More than any page of writing has: the picture is of something else. */
const MOST_MARKS = 8000;

function isWriting(mark: Mark, unit: number): boolean {
  const [width, height] = [widthOf(mark) / unit, heightOf(mark) / unit];
  const isScrapOfRule = (height < 0.3 && width > 1.6) || (width < 0.35 && height > 1.7);
  return height < 3.5 && !isScrapOfRule;
}

/** The middles of the lines of text: the heights that most letters cross. */
function findLineMiddles(letters: Mark[], height: number, unit: number): number[] {
  const crossing = new Float32Array(height);
  for (const letter of letters) {
    const reach = heightOf(letter) / 2;
    for (let y = letter.top; y < letter.bottom; y++)
      crossing[y]! += widthOf(letter) * (1 - Math.abs(y - middleOf(letter)) / reach);
  }
  const middles: number[] = [];
  for (const y of [...crossing.keys()].sort((a, b) => crossing[b]! - crossing[a]!)) {
    if (crossing[y] === 0) break;
    const isPeak = crossing[y]! >= crossing[y - 1]! && crossing[y]! >= crossing[y + 1]!;
    if (isPeak && middles.every((middle) => Math.abs(middle - y) > 1.2 * unit)) middles.push(y);
  }
  return middles.sort((a, b) => a - b);
}

export function findLayout(ink: Raster): Layout {
  const level = straighten(ink);
  const unit = letterHeight(findMarks(level));
  const page = eraseRules(level, unit);
  const marks = findMarks(page).filter((mark) => isWriting(mark, unit));
  if (marks.length > MOST_MARKS) return { page, unit, rows: [] };

  const isLetter = (mark: Mark): boolean => heightOf(mark) >= 0.5 * unit;
  const lines = findLineMiddles(marks.filter(isLetter), page.height, unit).map((middle) => ({
    middle,
    marks: [] as Mark[],
  }));
  for (const mark of marks) {
    const distance = ({ middle }: { middle: number }): number => Math.abs(middle - middleOf(mark));
    const [nearest] = lines
      .filter((line) => distance(line) < 1.2 * unit)
      .sort((a, b) => distance(a) - distance(b));
    nearest?.marks.push(mark);
  }
  const rows = lines.map((line) =>
    splitAtGaps(line.marks, CELL_GAP * unit).filter(
      (cell) => cell.some(isLetter) && widthOf(boxAround(cell)) >= 0.12 * unit,
    ),
  );
  return { page, unit, rows: rows.filter((cells) => cells.length > 0) };
}

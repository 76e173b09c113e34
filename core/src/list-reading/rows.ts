/** One row of a pasted text or of a photographed page. */
export interface Row {
  /** A table's row has a cell for each column, blank ones too. Any other row has one. */
  cells: string[];
  isIndented?: boolean;
  /** A blank line or a new message comes before it. */
  followsGap?: boolean;
  /** It looks unlike an item: all in bold, or hardly legible. */
  standsOut?: boolean;
  isStruckOut?: boolean;
  /** The app wrote it, so it is neither tidied nor joined to another. */
  isVerbatim?: boolean;
  /** Words of a photo that may have been misread. */
  unsureWords?: string[];
}

/** A line of a list, before any product is looked for. Only `rawText` is required. */
export interface WrittenLine {
  rawText: string;
  /** What to read in place of `rawText`, such as a table's row without its price. */
  query?: string;
  /** Given apart from the name, as in a table's column. Otherwise the text is read for it. */
  qty?: number;
  isQtyDoubtful?: boolean;
  /** A size or shade was hard to read. */
  isTextDoubtful?: boolean;
  /** A heading is never an item. A stray line is one only if it clearly names a product, and is then doubtful. */
  looksLike?: 'heading' | 'stray';
  /** The list goes on after this line, but was not read. */
  isCutAfter?: boolean;
}

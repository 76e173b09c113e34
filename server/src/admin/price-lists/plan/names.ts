import { isArabicText } from '../read/headings';
import { sizesIn, without } from './sizes';

export interface Names {
  name_en?: string;
  name_ar?: string;
}

const LATIN_PART = String.raw`[^ء-ي]*[a-z]{2}[^ء-ي]* [^ء-ي]*[a-z]{2}[^ء-ي]*`;
const ARABIC_PART = String.raw`[ء-ي][^a-z]* [^a-z]*[ء-ي][^a-z]*`;
const ENGLISH_FIRST = new RegExp(`^(?<en>${LATIN_PART})(?<ar>${ARABIC_PART})$`, 'i');
const ARABIC_FIRST = new RegExp(`^(?<ar>${ARABIC_PART}) [-–/|] (?<en>${LATIN_PART})$`, 'i');

/** A name under its language. One that is written out in both is two, unlike an Arabic one with a Latin brand. */
export function namesIn(name: string): Names {
  if (!isArabicText(name)) return { name_en: name };
  const { en, ar } = (ENGLISH_FIRST.exec(name) ?? ARABIC_FIRST.exec(name))?.groups ?? {};
  if (!en || !ar) return { name_ar: name };
  const opensBracket = /\(\s*$/.test(en);
  return {
    name_en: en.replace(/[\s(/|–-]+$/, ''),
    name_ar: (opensBracket ? ar.replace(/\)$/, '') : ar).trim(),
  };
}

/** The name less what the variant's label says, which it may say in other words: M, Medium or وسط. */
export function lessLabel(name: string, label: string): string {
  const alike = (form: string): string =>
    form === 'worded' ? 'letter' : form === 'numbered' ? 'number' : form;
  const inLabel = sizesIn(label);
  const sizes = sizesIn(name);
  const said = inLabel.flatMap((wanted) => {
    const ofForm = sizes.filter(({ form }) => alike(form) === alike(wanted.form));
    const digits = (text: string): string => text.replace(/\D/g, '');
    return ofForm.findLast(({ text }) => digits(text) === digits(wanted.text)) ?? [];
  });
  return without(
    name,
    sizes.filter((size) => said.includes(size)),
  );
}

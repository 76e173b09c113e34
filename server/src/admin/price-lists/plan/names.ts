import { isArabicText } from '../read/headings';
import { sizesIn, without } from './sizes';

export interface Names {
  name_en?: string;
  name_ar?: string;
}

const ENGLISH_FIRST = /^(?<en>[^ء-ي]+)(?<ar>[ء-ي][^a-z]*)$/i;
const ARABIC_FIRST = /^(?<ar>[^a-z]+) [-–/|] (?<en>[^ء-ي]+)$/i;

const hasTwoWords = (text: string): boolean => (text.match(/\p{L}{2,}/gu)?.length ?? 0) > 1;

/** A name under its language. One that is written out in both is two, unlike an Arabic one with a Latin brand. */
export function namesIn(name: string): Names {
  if (!isArabicText(name)) return { name_en: name };
  const { en = '', ar = '' } = (ENGLISH_FIRST.exec(name) ?? ARABIC_FIRST.exec(name))?.groups ?? {};
  if (!hasTwoWords(en) || !hasTwoWords(ar)) return { name_ar: name };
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

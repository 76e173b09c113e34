const LATIN_KEYS = "`qwertyuiop[]asdfghjkl;'zxcvnm,./";
const ARABIC_KEYS = 'ذضصثقفغعهخحجدشسيبلاتنمكطئءؤرىةوزظ';

function retype(text: string, from: string, to: string): string {
  return [...text].map((key) => to[from.indexOf(key)] ?? key).join('');
}

/** What the same keys give on the other layout. The B key types لا, and so do G and H together. */
export function onOtherLayout(typed: string): string[] {
  if (!/[ء-ي]/.test(typed)) return [retype(typed.toLowerCase().replace(/b/g, 'لا'), LATIN_KEYS, ARABIC_KEYS)];
  const readings = new Set([typed.replace(/لا|ﻻ/g, 'b'), typed, typed.replace('لا', 'b')]);
  return [...readings].map((reading) => retype(reading, ARABIC_KEYS, LATIN_KEYS));
}

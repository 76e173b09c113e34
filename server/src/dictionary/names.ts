import type { Kind } from '@dental/core/kinds/kind';
import type { Language } from '@dental/core/language';

/** A product's name in the language that its list lacks, from its kind and the name that the list gives. */
export function missingName(
  language: Language,
  kind: Kind | null,
  { name }: { name: string; brand?: string },
): string {
  if (!kind) return name;
  const tradeName = kind.tradeNames.find((line) => name.toLowerCase().includes(line.toLowerCase())) ?? '';
  return (language === 'ar' ? `${kind.nameAr} ${tradeName}` : `${tradeName} ${kind.nameEn}`).trim();
}

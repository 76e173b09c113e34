import type { ReviewLine } from '@dental/core/list-reading/review';
import type { Locale } from '@/i18n/use-locale';

/** What the user is asked about a line. */
export function doubtsOf({ t }: Locale, line: ReviewLine): string[] {
  return [
    line.isProductDoubtful && t('scan.checkProduct'),
    line.sizeDoubt && t(line.hasOwnSize ? 'scan.ownSize' : `scan.${line.sizeDoubt}`),
    line.isQtyDoubtful && t('scan.checkQty'),
  ].filter((doubt) => typeof doubt === 'string');
}

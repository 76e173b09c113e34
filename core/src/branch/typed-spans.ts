import { cleanTyped } from '../digits';
import { endsNextDay, findSpanFault, type OpeningSpan, type SpanFault } from './hours';
import { parseTime } from './typed-times';

/** "9 to 5" would run for twenty hours. "05:00" and "5 am" say that this is meant. */
function lacksPm(span: OpeningSpan, typedClose: string): boolean {
  const isBareHour = /^[1-9][^a-zء-ي]*$/i.test(cleanTyped(typedClose));
  return isBareHour && span.open < '13:00' && span.close !== '00:00' && endsNextDay(span);
}

/** A day's hours from what was typed for each opening and closing, or why they can't be used. */
export function parseSpans(typed: OpeningSpan[]): OpeningSpan[] | SpanFault | 'notATime' | 'amOrPm' {
  const spans = typed.flatMap((span) => {
    const [open, close] = [parseTime(span.open), parseTime(span.close)];
    return open && close ? { open, close } : [];
  });
  if (spans.length < typed.length) return 'notATime';
  const isUnclear = spans.some((span, index) => lacksPm(span, typed[index]?.close ?? ''));
  return findSpanFault(spans) ?? (isUnclear ? 'amOrPm' : spans.sort((a, b) => (a.open < b.open ? -1 : 1)));
}

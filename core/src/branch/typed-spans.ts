import { findSpanFault, type OpeningSpan, type SpanFault } from './hours';
import { parseTime } from './typed-times';

/** A day's hours from what was typed for each opening and closing, or why they can't be used. */
export function parseSpans(typed: OpeningSpan[]): OpeningSpan[] | SpanFault | 'notATime' {
  const spans = typed.flatMap((span) => {
    const [open, close] = [parseTime(span.open), parseTime(span.close)];
    return open && close ? { open, close } : [];
  });
  if (spans.length < typed.length) return 'notATime';
  return findSpanFault(spans) ?? spans.sort((a, b) => (a.open < b.open ? -1 : 1));
}

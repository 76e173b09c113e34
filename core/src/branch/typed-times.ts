import { addDays } from '../calendar';
import { cleanTyped } from '../digits';

const NAMED_TIMES: Record<string, string> = {
  noon: '12:00',
  الظهر: '12:00',
  midnight: '00:00',
  'منتصف الليل': '00:00',
};
const CLOCK = /^(\d{1,2}?)(?:\s*[:.,٫،h ]?\s*(\d{2}))?(?::00)?\s*([^\d\s:].*)?$/;
const MORNING = /^(a\.? ?m?\.?|ص|صباحا|الصبح|فجرا|الفجر)$/;
const EVENING = /^(p\.? ?m?\.?|م|مساءا?|ظهرا|الظهر|عصرا|العصر)$/;
const NIGHT = /^(ليلا|بالليل)$/;
const RECENT_DAYS = 60;

const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

function toDayHour(hour: number, partOfDay: string | undefined): number | null {
  if (partOfDay === undefined) return hour <= 24 ? hour % 24 : null;
  const isNight = NIGHT.test(partOfDay);
  if (MORNING.test(partOfDay) || (isNight && hour % 12 < 6)) return hour <= 12 ? hour % 12 : null;
  return (EVENING.test(partOfDay) || isNight) && hour > 0 && hour < 24 ? (hour % 12) + 12 : null;
}

/** "HH:mm" from "9", "930", "21.30", "9:30 pm", "٩:٣٠ م" and the like. Without am or pm, the clock has 24 hours. */
export function parseTime(text: string): string | null {
  const typed = cleanTyped(text)
    .toLowerCase()
    .replace(/[\u064b-\u0652\u0640]/g, '');
  if (Object.keys(NAMED_TIMES).includes(typed)) return NAMED_TIMES[typed] ?? null;
  const [, hours, minutes = '00', partOfDay] = CLOCK.exec(typed) ?? [];
  const hour = hours === undefined ? null : toDayHour(Number(hours), partOfDay);
  return hour === null || Number(minutes) > 59 ? null : `${twoDigits(hour)}:${minutes}`;
}

/**
 * "YYYY-MM-DD" from that form or from day, month and year. Without a year it is the next such date, unless one
 * has just passed: a Ramadan that began yesterday is this year's, and a last day before the first is a slip.
 */
export function parseDate(text: string, today: string): string | null {
  const typed = cleanTyped(text);
  if (!/^\d+(\s*[-/.\\٫ ]\s*\d+){1,2}$/.test(typed)) return null;
  const parts = typed.split(/\D+/);
  const [day = '', month = '', year] = parts[0]?.length === 4 ? parts.reverse() : parts;
  const monthAndDay = `${twoDigits(month)}-${twoDigits(day)}`;
  const earliest = addDays(today, -RECENT_DAYS);
  const comingYear = Number(earliest.slice(0, 4)) + (monthAndDay < earliest.slice(5) ? 1 : 0);
  const date = `${year?.length === 2 ? `20${year}` : (year ?? comingYear)}-${monthAndDay}`;
  const instant = /^20\d\d-\d\d-\d\d$/.test(date) ? Date.parse(date) : NaN;
  // 31 February would otherwise roll over into March.
  return !Number.isNaN(instant) && new Date(instant).toISOString().startsWith(date) ? date : null;
}

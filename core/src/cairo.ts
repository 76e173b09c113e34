import { IANAZone } from 'luxon';
import { DAY, HOUR, MINUTE } from './duration';

/** An instant with its Cairo date and time, so that phones need no zone data. */
export interface Moment {
  at: string;
  date: string;
  time: string;
}

const zone = IANAZone.create('Africa/Cairo');
const HALF_HOUR = 30 * MINUTE;
const LARGEST_OFFSET = 3 * HOUR;
const REMEMBERED_HOURS = 10_000;
const offsetByHour = new Map<number, number>();

// Asking Intl is slow, and Egypt changes its clocks only on the hour.
function offsetAt(instant: number): number {
  const hour = Math.floor(instant / HOUR);
  let offset = offsetByHour.get(hour);
  if (offset === undefined) {
    if (offsetByHour.size >= REMEMBERED_HOURS) offsetByHour.clear();
    offset = zone.offset(instant) * MINUTE;
    offsetByHour.set(hour, offset);
  }
  return offset;
}

export function toMoment(instant: number): Moment {
  const wallClock = new Date(instant + offsetAt(instant)).toISOString();
  return { at: new Date(instant).toISOString(), date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

export function cairoDate(instant: number): string {
  return toMoment(instant).date;
}

/**
 * When Cairo's clocks first reach `minutes` (whole half hours, maybe over a day's worth) past the date's
 * midnight. A time that daylight saving skips gives the moment of the change.
 */
export function cairoInstant(date: string, minutes: number): number {
  const wallClock = Date.parse(date) + minutes * MINUTE;
  let instant = wallClock - LARGEST_OFFSET;
  while (instant + offsetAt(instant) < wallClock) instant += HALF_HOUR;
  return instant;
}

export function cairoDay(date: string): { from: number; until: number } {
  return { from: cairoInstant(date, 0), until: cairoInstant(date, DAY / MINUTE) };
}

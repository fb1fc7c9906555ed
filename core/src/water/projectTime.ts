import { TZDate, tzOffset } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { formatDateTime } from '../units';

/** A calendar day in a project's time zone. Every `month` in this directory is in YYYY-MM format. */
export interface ProjectDay {
  month: string;
  dayOfMonth: number;
}

/** Includes `startMs` and excludes `endMs`. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Each offset lookup calls Intl, which is a slow polyfill on Hermes. */
const dayStartCache = new Map<string, number>();

function getOffsetMs(timeMs: number, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, new Date(timeMs));
  if (Number.isNaN(offsetMinutes)) {
    throw new RangeError(`No UTC offset for timeZone "${timeZone}" at timeMs ${timeMs}`);
  }
  return offsetMinutes * millisecondsInMinute;
}

export function isDeviceOnProjectTime(timeMs: number, timeZone: string): boolean {
  return (
    -new Date(timeMs).getTimezoneOffset() * millisecondsInMinute === getOffsetMs(timeMs, timeZone)
  );
}

export function getProjectDay(timeMs: number, timeZone: string): ProjectDay {
  const wallClock = new Date(timeMs + getOffsetMs(timeMs, timeZone));
  return {
    month: wallClock.toISOString().slice(0, 'YYYY-MM'.length),
    dayOfMonth: wallClock.getUTCDate(),
  };
}

/** A clock change can skip or repeat midnight, so the offsets on both sides of it are tried. */
function computeDayStartMs({ month, dayOfMonth }: ProjectDay, timeZone: string): number {
  const utcMidnightMs = Date.parse(`${month}-01`) + (dayOfMonth - 1) * millisecondsInDay;
  const candidatesMs = [-millisecondsInDay, millisecondsInDay]
    .map((shiftMs) => utcMidnightMs - getOffsetMs(utcMidnightMs + shiftMs, timeZone))
    .filter((timeMs) => timeMs + getOffsetMs(timeMs, timeZone) >= utcMidnightMs);
  return Math.min(...candidatesMs);
}

export function getDayStartMs(day: ProjectDay, timeZone: string): number {
  const cacheKey = `${timeZone} ${day.month} ${day.dayOfMonth}`;
  const startMs = dayStartCache.get(cacheKey) ?? computeDayStartMs(day, timeZone);
  dayStartCache.set(cacheKey, startMs);
  return startMs;
}

export function getMonthRange(month: string, timeZone: string): TimeRange {
  return {
    startMs: getDayStartMs({ month, dayOfMonth: 1 }, timeZone),
    endMs: getDayStartMs({ month: shiftMonth(month, 1), dayOfMonth: 1 }, timeZone),
  };
}

export function getMonthDayCount(month: string): number {
  return getDaysInMonth(parseISO(month));
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function listMonths(firstMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) => shiftMonth(firstMonth, index));
}

/** Formats `month` as "June". */
export function formatMonthName(month: string): string {
  return format(parseISO(month), 'MMMM');
}

/** Formats `month` as "Jun 2026". */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMM yyyy');
}

/** Formats `monthCount` months from `firstMonth` as "Jun 2026 to May 2027". */
export function formatMonthRange(firstMonth: string, monthCount: number): string {
  return `${formatMonth(firstMonth)} to ${formatMonth(shiftMonth(firstMonth, monthCount - 1))}`;
}

/** Formats the day of `timeMs` in `timeZone` as "8 June". */
export function formatProjectDay(timeMs: number, timeZone: string): string {
  const { month, dayOfMonth } = getProjectDay(timeMs, timeZone);
  return `${dayOfMonth} ${formatMonthName(month)}`;
}

export function formatProjectDateTime(timestamp: string, timeZone: string): string {
  return formatDateTime(new TZDate(Date.parse(timestamp), timeZone));
}

import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';

/** Dates spell the month, so day and month order is never ambiguous. */
export function formatDate(date: Date): string {
  return format(date, 'd MMM yyyy');
}

export function formatDateTime(date: Date): string {
  return format(date, 'd MMM yyyy, h:mm aaa');
}

/** Formats a YYYY-MM-DD `calendarDate` without a time zone shift. */
export function formatCalendarDate(calendarDate: string): string {
  return formatDate(parseISO(calendarDate));
}

/** Formats the time from `timeMs` to `nowMs`: "just now", "3 days ago". */
export function formatAge(timeMs: number, nowMs: number): string {
  if (nowMs - timeMs < millisecondsInMinute) return 'just now';
  return formatDistanceStrict(timeMs, nowMs, { addSuffix: true });
}

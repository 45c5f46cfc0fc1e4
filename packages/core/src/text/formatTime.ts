import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { startOfDay } from 'date-fns/startOfDay';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function formatRelativeDay(time: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return formatDistanceStrict(startOfDay(time), startOfDay(now), { addSuffix: true });
}

export function formatTimeAgo(time: number, now: number): string {
  const minuteCount = differenceInMinutes(now, time);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min ago`;
  if (minuteCount < MINUTES_PER_DAY) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h ago`;
  return formatRelativeDay(time, now);
}

/** Like `formatTimeAgo`, but it keeps the minutes after the first hour. */
export function formatElapsedTime(time: number, now: number): string {
  const minuteCount = differenceInMinutes(now, time);
  if (minuteCount < MINUTES_PER_HOUR || minuteCount >= MINUTES_PER_DAY) {
    return formatTimeAgo(time, now);
  }
  return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h ${minuteCount % MINUTES_PER_HOUR} min ago`;
}

export function formatDateTime(time: number): string {
  return format(time, 'd MMM yyyy, HH:mm');
}

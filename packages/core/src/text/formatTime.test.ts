import { expect, test } from 'vitest';
import { formatRelativeDay, formatTimeAgo } from './formatTime.ts';

const NOW = new Date(2027, 0, 20, 9).getTime();

test.each([
  [new Date(2027, 0, 20, 1), 'today'],
  [new Date(2027, 0, 19, 23), 'yesterday'],
  [new Date(2027, 0, 15, 23), '5 days ago'],
])('formatRelativeDay counts calendar days from %s', (date, expected) => {
  expect(formatRelativeDay(date.getTime(), NOW)).toBe(expected);
});

test.each([
  [0.5, 'just now'],
  [2, '2 min ago'],
  [150, '2 h ago'],
])('formatTimeAgo formats %d minutes as "%s"', (minuteCount, expected) => {
  expect(formatTimeAgo(NOW - minuteCount * 60_000, NOW)).toBe(expected);
});

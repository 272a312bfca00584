import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { formatCountdown, formatShortDuration } from './durationText';
import { getLocale } from './locale';

it.each([
  [-SECOND_MS, '00:00:00'],
  [0, '00:00:00'],
  [1, '00:00:01'],
  [3 * HOUR_MS + 12 * MINUTE_MS + 45 * SECOND_MS, '03:12:45'],
  [DAY_MS - SECOND_MS, '23:59:59'],
  [DAY_MS - 1, '1d 0h'],
  [2 * DAY_MS + 5 * HOUR_MS, '2d 5h'],
])('formats a countdown of %d ms as %s', (durationMs, expectedText) => {
  expect(formatCountdown(durationMs, getLocale('en'))).toBe(expectedText);
});

it.each([
  [-1, '0m'],
  [SECOND_MS, '1m'],
  [59 * MINUTE_MS, '59m'],
  [7 * HOUR_MS - SECOND_MS, '7h'],
  [7 * HOUR_MS + 59 * MINUTE_MS, '7h'],
  [DAY_MS + HOUR_MS, '1d 1h'],
])('formats a duration of %d ms as %s', (durationMs, expectedText) => {
  expect(formatShortDuration(durationMs, getLocale('en'))).toBe(expectedText);
});

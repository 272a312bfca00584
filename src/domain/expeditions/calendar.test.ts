import { listMonthWeeks, listWeekDays } from './calendar';

function getDayOfMonth(dayMs: number) {
  return new Date(dayMs).getDate();
}

it.each([
  ['a Monday', '2026-11-02T00:00', [2, 3, 4, 5, 6, 7, 8]],
  ['a Sunday', '2026-11-08T23:59', [2, 3, 4, 5, 6, 7, 8]],
  ['the first day of a year', '2027-01-01T12:00', [28, 29, 30, 31, 1, 2, 3]],
])('lists Monday to Sunday for %s', (_, localTime, expected) => {
  expect(listWeekDays(Date.parse(localTime)).map(getDayOfMonth)).toEqual(expected);
});

it.each([
  ['2027-02', [1, 8, 15, 22]],
  ['2026-11', [26, 2, 9, 16, 23, 30]],
  ['2028-02', [31, 7, 14, 21, 28]],
])('lists every week that overlaps %s', (month, expectedMondays) => {
  const weeks = listMonthWeeks(Date.parse(`${month}-15T12:00`));

  expect(weeks.map(([mondayMs]) => getDayOfMonth(mondayMs))).toEqual(expectedMondays);
});

import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  dayOf,
  daysBetween,
  formatDayBriefly,
  formatInstant,
  formatNumericDay,
  parseDay,
  startOfWeek,
} from '.';

afterEach(() => vi.unstubAllEnvs());

test.each(['Europe/Istanbul', 'UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a night shoot at 01:30 in Istanbul is on 15 May for a device in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const night = Date.parse('2026-05-15T01:30:00+03:00');
    expect(formatNumericDay(dayOf(night))).toBe('15.05.2026');
    expect(formatInstant(night, 'tr')).toBe('15 May 2026 01:30');
    expect(startOfWeek(dayOf(night))).toBe('2026-05-11');
    expect(daysBetween('2026-03-01', '2026-04-01')).toBe(31);
  },
);

test('a week runs from Monday to Sunday, across a new year too', () => {
  expect(['2026-12-28', '2027-01-03', '2027-01-04'].map(startOfWeek)).toEqual([
    '2026-12-28',
    '2026-12-28',
    '2027-01-04',
  ]);
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

test.each(['03.04.2026', '03/04/26', '2026-04-03', '3-4-2026', ' 3 NİSAN 2026 ', '3 Apr 26'])(
  '"%s" is 3 April',
  (typed) => {
    expect(parseDay(typed)).toBe('2026-04-03');
  },
);

test.each(['', 'dün', '31.04.2026', '29.02.2026', '04.13.2026', '3 Foo 2026', '03.04'])('"%s" is no day', (typed) => {
  expect(parseDay(typed)).toBeNull();
});

test.each([
  ['2026-12-17', '17 Ara'],
  ['2027-03-13', '13 Mar'],
  ['2025-12-17', '17 Ara 2025'],
  ['2027-12-17', '17 Ara 2027'],
])('on 8 January 2027, %s is listed as %s', (day, text) => {
  expect(formatDayBriefly(day, '2027-01-08', 'tr')).toBe(text);
});

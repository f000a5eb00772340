import { formatDuration, formatShortInterval, getWeekStart, parseInterval } from './shiftTimes';

test('a Sunday belongs to the week that started six days earlier', () => {
  expect(getWeekStart('2027-07-11')).toBe('2027-07-05');
});

test('an end before the start falls on the next day, also across a clock change', () => {
  const values = { date: '2027-03-27', startTime: '22', endTime: '6h30' };

  expect(parseInterval(values, 'Europe/Paris')).toEqual({
    startsAt: '2027-03-27T21:00:00.000Z',
    endsAt: '2027-03-28T04:30:00.000Z',
  });
});

test('a short interval drops leading zeros and whole hours’ minutes', () => {
  const interval = { startsAt: '2027-07-10T00:00:00Z', endsAt: '2027-07-10T09:30:00Z' };

  expect(formatShortInterval(interval, 'UTC')).toBe('0–9:30');
});

test('a duration pads its minutes', () => {
  expect(formatDuration(425)).toBe('7\u00a0h\u00a005');
});

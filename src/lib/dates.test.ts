import { formatDate, formatTime, shiftDate, toBusinessDate } from './dates';

test('toBusinessDate uses the zone of the location', () => {
  expect(toBusinessDate('2027-07-10T22:30:00Z', 'Europe/Paris')).toBe('2027-07-11');
});

test('formatTime uses the zone of the location', () => {
  expect(formatTime('2027-03-28T12:00:00Z', 'Europe/Paris')).toBe('14:00');
});

test('shiftDate crosses a 23-hour day', () => {
  expect(shiftDate('2027-03-27', 2)).toBe('2027-03-29');
});

test('formatDate writes French names', () => {
  expect(formatDate('2027-08-14', 'long', 'fr')).toBe('samedi 14 août');
});

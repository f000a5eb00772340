import { parseClockTime, parsePercentage } from './numbers';

test.each([
  ['5,5', '5.5'],
  ['20 %', '20'],
  ['101', null],
  ['', null],
])('parsePercentage reads "%s" as %s', (text, expected) => {
  expect(parsePercentage(text)).toBe(expected);
});

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['14h30', '14:30'],
  ['24:00', null],
])('parseClockTime reads "%s" as %s', (text, expected) => {
  expect(parseClockTime(text)).toBe(expected);
});

import { formatMoney, formatMoneyInput, parseMoney, suggestCashAmounts } from './money';

test.each([
  ['42.50', 4250],
  ['42,5', 4250],
  ['1 204,50 €', 120450],
  ['19.99', 1999],
  [',5', 50],
  ['7.', 700],
])('parseMoney reads %s as %d cents', (text, expectedCents) => {
  expect(parseMoney(text)).toBe(expectedCents);
});

test.each(['', '-5', '1.234', '1,204.50', '1e3', 'ten'])('parseMoney rejects "%s"', (text) => {
  expect(parseMoney(text)).toBeNull();
});

test('formatMoney uses French separators', () => {
  expect(formatMoney(120450, 'fr')).toBe('1\u202f204,50\u00a0€');
});

test.each([
  [-1250, '−€12.50'],
  [-0, '€0.00'],
])('formatMoney writes %d cents as %s', (amountCents, expectedText) => {
  expect(formatMoney(amountCents, 'en')).toBe(expectedText);
});

test('formatMoneyInput uses a decimal comma in French', () => {
  expect(formatMoneyInput(4250, 'fr')).toBe('42,50');
});

test('suggestCashAmounts rounds up to banknotes', () => {
  expect(suggestCashAmounts(3250)).toEqual([3500, 4000, 5000]);
});

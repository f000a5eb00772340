import { computeAddedVat, removeVat } from './vat';

test('VAT on net prices is rounded per rate, not per line', () => {
  const line = { qty: 1, unitCents: 1003, vatRate: '20' };

  expect(computeAddedVat([line, line, line])).toBe(602);
});

test('removing VAT from a gross price rounds the VAT half up', () => {
  expect(removeVat(1050, '10')).toBe(955);
});

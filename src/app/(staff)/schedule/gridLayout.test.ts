import { computeNameWidth, countVisibleDays, shortenName } from './gridLayout';

test.each([
  [296, '10–18:30', 3],
  [366, '10–18:30', 4],
  [366, '11:30–17:30', 3],
  [1100, '11:30–17:30', 7],
])('a grid of width %i with the tile %s shows %i days', (width, title, expectedCount) => {
  const daysWidth = width - computeNameWidth(['Léa', 'Maëlle']);

  expect(countVisibleDays(daysWidth, ['9–17', title])).toBe(expectedCount);
});

test('a name is shortened only when its first name is unique in the team', () => {
  const names = ['Léa Morvan', 'Hugo Bernard', 'Hugo Petit'];

  expect(names.map((name) => shortenName(name, names))).toEqual([
    'Léa',
    'Hugo Bernard',
    'Hugo Petit',
  ]);
});

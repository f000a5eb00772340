import { createScanFilter } from './scanFilter';

function filterScans(scans) {
  const isNewScan = createScanFilter();
  return scans.map(([code, nowMs]) => isNewScan(code, nowMs));
}

test('a code is accepted again after two seconds out of view', () => {
  expect(
    filterScans([
      ['B', 0],
      ['B', 2000],
    ]),
  ).toEqual([true, true]);
});

test('a code that stays in view is accepted once', () => {
  expect(
    filterScans([
      ['B', 0],
      ['B', 1500],
      ['B', 3000],
    ]),
  ).toEqual([true, false, false]);
});

test('two codes in view are each accepted once', () => {
  expect(
    filterScans([
      ['B', 0],
      ['C', 100],
      ['B', 200],
    ]),
  ).toEqual([true, true, false]);
});

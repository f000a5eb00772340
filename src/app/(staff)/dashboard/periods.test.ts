import { shiftDate } from '@/lib/dates';

import { computePercentChange, getPresetPeriod, groupRevenue } from './periods';

test('the week preset ends today', () => {
  expect(getPresetPeriod('week', '2027-07-10')).toEqual({ from: '2027-07-04', to: '2027-07-10' });
});

test('a long period is grouped by month', () => {
  const days = Array.from({ length: 63 }, (_, index) => ({
    businessDate: shiftDate('2027-07-01', index),
    revenueCents: 100,
  }));

  expect(groupRevenue(days).bars.map((bar) => bar.cents)).toEqual([3100, 3100, 100]);
});

test('a change from zero has no percentage', () => {
  expect(computePercentChange(500, 0)).toBeNull();
});

// Calendar dates are "YYYY-MM-DD" strings, handled as UTC so that the device's zone plays no part.

const DAY_MS = 86_400_000;

function toDateString(date: Date): string {
  return date.toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return toDateString(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Returns the first day of the month that is `monthOffset` months from that of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const start = new Date(date);
  start.setUTCMonth(start.getUTCMonth() + monthOffset, 1);
  return toDateString(start);
}

/** Returns whole weeks from Monday, which begin and end with days of the adjacent months. */
export function listWeeks(monthStart: string): string[][] {
  const weeks = [];
  let monday = addDays(monthStart, -((new Date(monthStart).getUTCDay() + 6) % 7));
  while (monday < getMonthStart(monthStart, 1)) {
    weeks.push(Array.from({ length: 7 }, (_, index) => addDays(monday, index)));
    monday = addDays(monday, 7);
  }
  return weeks;
}

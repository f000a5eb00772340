export const HOUR_MS = 3_600_000;

// Screenshots shift the server's clock.
const CLOCK_OFFSET_MS = Number(process.env.CLOCK_OFFSET_SECONDS ?? 0) * 1000;
// Read once, so that a zone and an instant still agree when the hour changes during a test.
const EPOCH_HOUR = Math.floor((Date.now() + CLOCK_OFFSET_MS) / HOUR_MS);
const LOCAL_HOUR = 10;

/** A zone in which the tests start between 10:00 and 11:00, so that they never cross midnight. */
export function getMorningTimezone() {
  const offsetHours = ((LOCAL_HOUR - (EPOCH_HOUR % 24) + 36) % 24) - 12;
  // The sign of an Etc/GMT zone is inverted.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** The instant at which it is `hour` o'clock today in the morning zone. */
export function getInstantAt(hour) {
  return new Date((EPOCH_HOUR + hour - LOCAL_HOUR) * HOUR_MS).toISOString();
}

const REPEAT_WINDOW_MS = 2000;

/**
 * Returns a predicate that rejects a code seen within the last 2 seconds. Each detection restarts
 * its window, so a ticket held in front of the camera is read once.
 */
export function createScanFilter(): (code: string, nowMs: number) => boolean {
  const lastSeenAt = new Map<string, number>();
  return (code, nowMs) => {
    for (const [seenCode, seenAt] of lastSeenAt) {
      if (nowMs - seenAt >= REPEAT_WINDOW_MS) lastSeenAt.delete(seenCode);
    }
    const isNew = !lastSeenAt.has(code);
    lastSeenAt.set(code, nowMs);
    return isNew;
  };
}

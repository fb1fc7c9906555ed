/**
 * Returns the `updatedAt` of an edit made at `nowMs`, which the caller has corrected to the server's
 * clock. The result is later than `editedUpdatedAt`, so an edit never loses to its own base.
 */
export function createEditStamp(nowMs: number, editedUpdatedAt: string | null): string {
  const earliestMs = editedUpdatedAt === null ? 0 : Date.parse(editedUpdatedAt) + 1;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

/** Returns the offset to add to the local clock, given a response received at `localTimeMs`. */
export function getClockOffsetMs(serverTime: string, localTimeMs: number): number {
  return Date.parse(serverTime) - localTimeMs;
}

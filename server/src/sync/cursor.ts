/** Returns the Unix time of an ISO 8601 instant in microseconds. No cursor means the beginning. */
export function parseCursor(cursor: string | undefined): number {
  if (cursor === undefined) {
    return 0;
  }
  const microsecondDigits = cursor.match(/\.\d{3}(\d{1,3})/)?.[1] ?? '';
  return Math.max(0, Date.parse(cursor) * 1000 + Number(microsecondDigits.padEnd(3, '0')));
}

export function formatCursor(syncTimeUs: number): string {
  const microsecondDigits = String(syncTimeUs % 1000).padStart(3, '0');
  return new Date(Math.floor(syncTimeUs / 1000))
    .toISOString()
    .replace('Z', `${microsecondDigits}Z`);
}

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** The browser's list omits aliases such as UTC, so `currentTimeZone` is always added. */
export function getTimeZoneOptions(currentTimeZone: string) {
  const timeZones = new Set([currentTimeZone, ...Intl.supportedValuesOf('timeZone')]);
  return [...timeZones].sort().map((value) => ({ value, label: formatTimeZone(value) }));
}

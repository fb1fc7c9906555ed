import { formatDateTime } from '@swardline/core';

export function DateTime({ timestamp }: { timestamp: string }) {
  return <time dateTime={timestamp}>{formatDateTime(new Date(timestamp))}</time>;
}

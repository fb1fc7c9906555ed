import { API_TIMEOUT_MS, ApiError } from '@swardline/core';

const PAYLOAD_TOO_LARGE_STATUS = 413;
/** A request this fast would still finish in time at twice the size. */
const FAST_REQUEST_MS = API_TIMEOUT_MS / 4;

/** An item count for each request that halves after a timeout and recovers on a fast link. */
export class BatchLimit {
  itemCount: number;

  constructor(private readonly maxItemCount: number) {
    this.itemCount = maxItemCount;
  }

  async runRequest<Result>(sentItemCount: number, request: () => Promise<Result>): Promise<Result> {
    const startMs = performance.now();
    try {
      const result = await request();
      if (performance.now() - startMs < FAST_REQUEST_MS) {
        this.itemCount = Math.min(Math.max(this.itemCount, sentItemCount * 2), this.maxItemCount);
      }
      return result;
    } catch (error) {
      const isTooLarge =
        error instanceof ApiError &&
        (error.kind === 'timeout' || error.status === PAYLOAD_TOO_LARGE_STATUS);
      if (isTooLarge) this.itemCount = Math.ceil(sentItemCount / 2);
      throw error;
    }
  }
}

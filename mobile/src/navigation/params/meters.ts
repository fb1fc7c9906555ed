export interface MeterRouteParams {
  Meters: { projectId: string };
  /** `assetId` links a new meter to an asset. `budgetMonth` shows only budgets, from that month. */
  MeterForm: { projectId: string; meterId?: string; assetId?: string; budgetMonth?: string };
  MeterDetail: { projectId: string; meterId: string };
  /** `readingId` corrects a reading. `shouldGoBack` returns to the caller without the advice. */
  ReadingForm: { projectId: string; meterId: string; readingId?: string; shouldGoBack?: boolean };
  Recommendation: { projectId: string; meterId: string; readingId: string };
}

export interface MeterRouteParams {
  Meters: { projectId: string };
  MeterForm: { projectId: string; meterId?: string; assetId?: string };
  MeterDetail: { projectId: string; meterId: string };
  ReadingForm: { projectId: string; meterId: string; readingId?: string };
  Recommendation: { projectId: string; meterId: string; readingId: string };
}

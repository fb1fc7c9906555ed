export interface AreaRouteParams {
  AreaList: { projectId: string };
  MeasureArea: { projectId: string; areaId?: string };
  AreaForm: { projectId: string; areaId?: string };
  AreaDetail: { projectId: string; areaId: string };
}

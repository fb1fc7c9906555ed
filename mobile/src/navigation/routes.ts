import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LatLng, Placement } from '@swardline/core';
import type { PhotoTarget } from '../components/photos/photoTarget';

export type TabParamList = {
  Projects: undefined;
  Sync: undefined;
  Settings: undefined;
};

/** A route with a `projectId` renders only after that project has loaded. */
export type RootStackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  ProjectMap: { projectId: string; focusPositions?: readonly LatLng[] };
  /** Without `assetId`, moves the pin of the project's asset draft. */
  MovePoint: { projectId: string; assetId?: string };

  AssetList: { projectId: string };
  /** `placement` starts a new asset. `assetId` resumes that asset's draft, or else edits it. */
  AssetForm: { projectId: string; placement?: Placement; assetId?: string };
  AssetDetail: { projectId: string; assetId: string };
  Camera: { projectId: string; target: PhotoTarget };
  /** Starts at `photoId`, and pages through the photos of the same asset, reading or draft. */
  PhotoViewer: { projectId: string; photoId: string };

  AreaList: { projectId: string };
  MeasureArea: { projectId: string; areaId?: string };
  AreaForm: { projectId: string; areaId?: string };
  AreaDetail: { projectId: string; areaId: string };

  Meters: { projectId: string };
  /** `assetId` links a new meter to an asset. `budgetMonth` shows only budgets, from that month. */
  MeterForm: { projectId: string; meterId?: string; assetId?: string; budgetMonth?: string };
  MeterDetail: { projectId: string; meterId: string };
  /** `readingId` corrects a reading. `shouldGoBack` returns to the caller without the advice. */
  ReadingForm: { projectId: string; meterId: string; readingId?: string; shouldGoBack?: boolean };
  Recommendation: { projectId: string; meterId: string; readingId: string };

  Documents: { projectId: string };
  ProjectSync: { projectId: string };
  SyncLog: { projectId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}

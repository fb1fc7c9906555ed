import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AreaRouteParams } from './params/areas';
import type { AssetRouteParams } from './params/assets';
import type { MapRouteParams } from './params/map';
import type { MeterRouteParams } from './params/meters';

export type TabParamList = {
  Projects: undefined;
  Sync: undefined;
  Settings: undefined;
};

type FeatureRouteParams = MapRouteParams & AssetRouteParams & AreaRouteParams & MeterRouteParams;

export type RootStackParamList = {
  [Name in keyof FeatureRouteParams]: FeatureRouteParams[Name];
} & {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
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

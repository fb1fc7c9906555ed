import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useOrphanedTrackingCleanup } from '../components/areas/useActiveWalk';
import { Splash } from '../components/Splash';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { StartupErrorScreen } from '../screens/account/StartupErrorScreen';
import { AreaDetailScreen } from '../screens/areas/AreaDetailScreen';
import { AreaFormScreen } from '../screens/areas/AreaFormScreen';
import { AreaListScreen } from '../screens/areas/AreaListScreen';
import { MeasureAreaScreen } from '../screens/areas/MeasureAreaScreen';
import { AssetDetailScreen } from '../screens/assets/AssetDetailScreen';
import { AssetFormScreen } from '../screens/assets/AssetFormScreen';
import { AssetListScreen } from '../screens/assets/AssetListScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { MovePointScreen } from '../screens/map/MovePointScreen';
import { ProjectMapScreen } from '../screens/map/ProjectMapScreen';
import { MeterDetailScreen } from '../screens/meters/MeterDetailScreen';
import { MeterFormScreen } from '../screens/meters/MeterFormScreen';
import { MetersScreen } from '../screens/meters/MetersScreen';
import { ReadingFormScreen } from '../screens/meters/ReadingFormScreen';
import { RecommendationScreen } from '../screens/meters/RecommendationScreen';
import { CameraScreen } from '../screens/photos/CameraScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { ProjectSyncScreen } from '../screens/sync/ProjectSyncScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { SyncLogScreen } from '../screens/sync/SyncLogScreen';
import { useAuth, useUnsyncedCount } from '../store';
import { navigationTheme } from './navigationTheme';
import { ProjectGate } from './ProjectGate';
import type { RootStackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function TabNavigator() {
  const unsyncedCount = useUnsyncedCount();
  useOrphanedTrackingCleanup();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Sync" component={SyncScreen} options={{ tabBarBadge: unsyncedCount }} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  const { status } = useAuth();
  if (status === 'loading') return <Splash />;
  if (status === 'loadFailed' || status === 'newerFormat')
    return <StartupErrorScreen reason={status} />;

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: 'slide_from_right',
          // On iOS 26 a swipe anywhere goes back by default, which competes with panning the map.
          fullScreenGestureEnabled: false,
        }}
        screenLayout={({ route: { params }, children }) =>
          params && 'projectId' in params ? (
            <ProjectGate projectId={params.projectId}>{children}</ProjectGate>
          ) : (
            children
          )
        }
      >
        {status === 'signedOut' ? (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ProjectMap" component={ProjectMapScreen} />
            <Stack.Screen name="MovePoint" component={MovePointScreen} />
            <Stack.Screen name="AssetList" component={AssetListScreen} />
            <Stack.Screen name="AssetForm" component={AssetFormScreen} />
            <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
            <Stack.Screen name="AreaList" component={AreaListScreen} />
            <Stack.Screen name="MeasureArea" component={MeasureAreaScreen} />
            <Stack.Screen name="AreaForm" component={AreaFormScreen} />
            <Stack.Screen name="AreaDetail" component={AreaDetailScreen} />
            <Stack.Screen name="Meters" component={MetersScreen} />
            <Stack.Screen name="MeterForm" component={MeterFormScreen} />
            <Stack.Screen name="MeterDetail" component={MeterDetailScreen} />
            <Stack.Screen name="ReadingForm" component={ReadingFormScreen} />
            <Stack.Screen name="Recommendation" component={RecommendationScreen} />
            <Stack.Screen name="Documents" component={DocumentsScreen} />
            <Stack.Screen name="ProjectSync" component={ProjectSyncScreen} />
            <Stack.Screen name="SyncLog" component={SyncLogScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

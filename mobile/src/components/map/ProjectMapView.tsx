import { useNavigation } from '@react-navigation/native';
import { mapColors, type Asset, type LatLng } from '@swardline/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { MapSize } from '../../device/mapPort';
import { usePorts } from '../../device/PortsContext';
import {
  useProject,
  useRecordChunks,
  useRecords,
  useSettings,
  useUpdateSettings,
} from '../../store';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '../fontScale';
import { useLiveFix } from '../location/useLiveFix';
import { Notice } from '../Notice';
import { useAsyncAction } from '../useAsyncAction';
import { AssetPickerDialog } from './AssetPickerDialog';
import { DETAIL_ZOOM, fitViewport, zoomViewport } from './camera';
import { getAssetIndex } from './features/AssetIndex';
import { composeFeatures, type MapOverlay } from './features/composeFeatures';
import { findNearbyMarkers, findPressTarget } from './features/hitTesting';
import { getVisibleOverlayMarkers } from './features/overlayMarkers';
import { getAreaCorners } from './features/visibleAreas';
import { MapControls } from './MapControls';
import { PlainMap } from './PlainMap';
import { ScaleBar } from './ScaleBar';
import { useMapViewport, type MapFocus } from './useMapViewport';
import { useProjectScene } from './useProjectScene';

export type { MapFocus, MapOverlay };

export interface MapPress {
  position: LatLng;
  /** The key of the overlay marker under the finger. */
  markerKey: string | null;
}

interface ProjectMapViewProps {
  overlay?: MapOverlay;
  focus?: MapFocus;
  /** The asset or area that `overlay` replaces while it is edited. */
  hiddenRecordId?: string;
  /** Hides pins, clusters and labels, which are drawn above the shapes of `overlay`. */
  hidesPins?: boolean;
  /** Receives every tap. Without it, a tap opens the asset or area under it. */
  onPress?: (press: MapPress) => void;
  /** Floats below the GPS chip. */
  banner?: ReactNode;
}

function SizedMap({
  size,
  overlay,
  focus,
  hiddenRecordId,
  hidesPins,
  onPress,
  banner,
}: ProjectMapViewProps & { size: MapSize }) {
  const navigation = useNavigation();
  const projectId = useProject().id;
  const { ImageryMap } = usePorts().map;
  const { isImageryEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const { runAction, errorMessage } = useAsyncAction();
  const assetChunks = useRecordChunks('asset');
  const areas = useRecords('area');
  const fix = useLiveFix();
  const projectCorners = useMemo(
    () => [...getAssetIndex(assetChunks).getCorners(), ...areas.flatMap(getAreaCorners)],
    [assetChunks, areas],
  );
  const { viewport, moveCamera, freezeCamera } = useMapViewport({
    size,
    projectCorners,
    userPosition: fix,
    focus,
  });
  const scene = useProjectScene(assetChunks, areas, viewport, { hiddenRecordId, hidesPins });
  const markers = useMemo(
    () => getVisibleOverlayMarkers(overlay?.markers ?? [], viewport),
    [overlay?.markers, viewport],
  );
  const [overlappingAssets, setOverlappingAssets] = useState<Asset[] | null>(null);
  const BaseMap = ImageryMap && isImageryEnabled ? ImageryMap : PlainMap;

  function openAsset(asset: Asset) {
    setOverlappingAssets(null);
    navigation.navigate('AssetDetail', { projectId, assetId: asset.id });
  }

  function openFeatureAt(position: LatLng) {
    const target = findPressTarget(position, scene, getAssetIndex(assetChunks), viewport);
    switch (target?.kind) {
      case 'asset':
        return openAsset(target.asset);
      case 'assets':
        return setOverlappingAssets(target.assets);
      case 'area':
        return navigation.navigate('AreaDetail', { projectId, areaId: target.area.id });
      case 'viewport':
        return moveCamera(target.viewport);
    }
  }

  function handlePress(position: LatLng) {
    freezeCamera();
    if (!onPress) return openFeatureAt(position);
    const [marker] = findNearbyMarkers(markers, position, viewport);
    onPress({ position, markerKey: marker?.key ?? null });
  }

  function centerOnUser(center: LatLng) {
    moveCamera({ center, zoom: Math.max(viewport.zoom, DETAIL_ZOOM) }, { resumesFollowing: true });
  }

  function toggleImagery() {
    void runAction(() => updateSettings({ isImageryEnabled: !isImageryEnabled }));
  }

  function fitProject() {
    moveCamera(fitViewport(size, projectCorners, DETAIL_ZOOM));
  }

  return (
    <>
      <BaseMap
        viewport={viewport}
        features={composeFeatures(scene, viewport, fix, { ...overlay, markers })}
        onCameraChange={moveCamera}
        onPress={handlePress}
      />
      {BaseMap === PlainMap && <ScaleBar camera={viewport} />}
      <MapControls
        mapHeight={size.height}
        banner={errorMessage ? <Notice tone="danger" message={errorMessage} /> : banner}
        isImageryShown={BaseMap !== PlainMap}
        onZoom={(zoomDelta) => moveCamera(zoomViewport(viewport, zoomDelta))}
        onFindUser={fix && (() => centerOnUser(fix))}
        onFitProject={projectCorners.length > 0 ? fitProject : null}
        onToggleImagery={ImageryMap && toggleImagery}
      />
      {overlappingAssets && (
        <AssetPickerDialog
          assets={overlappingAssets}
          onSelect={openAsset}
          onDismiss={() => setOverlappingAssets(null)}
        />
      )}
    </>
  );
}

/** The project's assets and areas with the user's position and the map controls. Fills its parent. */
export function ProjectMapView(props: ProjectMapViewProps) {
  const [size, setSize] = useState<MapSize | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another may be laid out at zero size.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View role="region" aria-label="Map" onLayout={handleLayout} style={styles.container}>
      <MaxFontScaleContext value={MAX_FONT_SCALES.map}>
        {size && <SizedMap {...props} size={size} />}
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 64, overflow: 'hidden', backgroundColor: mapColors.base },
});

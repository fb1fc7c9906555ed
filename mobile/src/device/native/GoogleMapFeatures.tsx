import { applyOpacity, type LatLng } from '@swardline/core';
import { memo, useRef, type ComponentRef } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { Circle, Marker, Polygon, Polyline } from 'react-native-maps';
import { PIN_IMAGES } from '../../assets/pins';
import { ClusterBadge } from '../../components/map/ClusterBadge';
import { ASSET_LABEL_OFFSET_DP } from '../../components/map/features/labels';
import { LabelText } from '../../components/map/LabelText';
import { getPinName } from '../../components/map/pinAppearance';
import { getMetersPerDp } from '../../components/map/projection';
import {
  SHAPE_STYLES,
  type MapCircle,
  type MapLabel,
  type MapMarker,
  type MapPolygon,
  type MapPolyline,
  type MapViewProps,
} from '../mapPort';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const TOP_ANCHOR = { x: 0.5, y: 0 };

/** iOS recentres the map on a tapped marker. An untappable one passes the tap to the map. */
const STATIC_MARKER_PROPS = { tracksViewChanges: false, tappable: false };

const MARKER_Z_INDEXES: Record<MapMarker['kind'], number> = {
  asset: 1,
  cluster: 2,
  user: 3,
  midpoint: 4,
  vertex: 5,
  selectedVertex: 6,
  target: 6,
};

export function convertToCoordinate({ lat, lng }: LatLng) {
  return { latitude: lat, longitude: lng };
}

const GoogleMarker = memo(function GoogleMarker({ marker }: { marker: MapMarker }) {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const markerProps = {
    ...STATIC_MARKER_PROPS,
    coordinate: convertToCoordinate(marker.position),
    anchor: CENTER_ANCHOR,
    zIndex: MARKER_Z_INDEXES[marker.kind],
    // `title` is the only text that reaches a screen reader. It also opens a callout on Android.
    title: marker.label,
    onPress: () => markerRef.current?.hideCallout(),
  };
  if (marker.kind === 'cluster') {
    // An untracked view is captured once, so a new count needs a new marker.
    return (
      <Marker key={marker.count} ref={markerRef} {...markerProps}>
        <View collapsable={false}>
          <ClusterBadge count={marker.count} />
        </View>
      </Marker>
    );
  }
  // Android implements only `image`. iOS wraps `image` in a view, which is untracked when it loads.
  const source = PIN_IMAGES[getPinName(marker)];
  return (
    <Marker
      ref={markerRef}
      {...markerProps}
      {...(Platform.OS === 'ios' ? { icon: source } : { image: source })}
    />
  );
});

const GoogleLabel = memo(function GoogleLabel({ label }: { label: MapLabel }) {
  const isAssetLabel = label.kind === 'asset';
  return (
    <Marker
      key={label.text}
      {...STATIC_MARKER_PROPS}
      coordinate={convertToCoordinate(label.position)}
      anchor={isAssetLabel ? TOP_ANCHOR : CENTER_ANCHOR}
    >
      <View collapsable={false} style={isAssetLabel && styles.assetLabel}>
        <LabelText text={label.text} kind={label.kind} />
      </View>
    </Marker>
  );
});

const GooglePolygon = memo(function GooglePolygon({ vertices, color }: Omit<MapPolygon, 'key'>) {
  return (
    <Polygon
      coordinates={vertices.map(convertToCoordinate)}
      fillColor={applyOpacity(color, SHAPE_STYLES.polygon.fillOpacity)}
      strokeColor={color}
      strokeWidth={SHAPE_STYLES.polygon.strokeWidth}
      tappable={false}
    />
  );
});

const GooglePolyline = memo(function GooglePolyline({
  vertices,
  color,
  isDashed,
  metersPerDp,
}: Omit<MapPolyline, 'key'> & { metersPerDp: number }) {
  // Dash lengths are in metres on iOS and in pixels on Android.
  const dashScale = Platform.OS === 'ios' ? metersPerDp : PixelRatio.get();
  const dashPattern = SHAPE_STYLES.polyline.dashPattern.map((lengthDp) => lengthDp * dashScale);
  return (
    <Polyline
      coordinates={vertices.map(convertToCoordinate)}
      strokeColor={color}
      strokeWidth={SHAPE_STYLES.polyline.strokeWidth}
      lineDashPattern={isDashed ? dashPattern : undefined}
      tappable={false}
      zIndex={2}
    />
  );
});

function GoogleCircle({ center, radiusM, color }: Omit<MapCircle, 'key'>) {
  return (
    <Circle
      center={convertToCoordinate(center)}
      radius={radiusM}
      fillColor={applyOpacity(color, SHAPE_STYLES.circle.fillOpacity)}
      strokeColor={color}
      strokeWidth={SHAPE_STYLES.circle.strokeWidth}
      zIndex={1}
    />
  );
}

/** Android's Maps SDK throws on a polygon without vertices. */
function hasEdge(shape: MapPolygon): boolean {
  return shape.vertices.length >= 2;
}

export function GoogleMapFeatures({
  viewport,
  features,
}: Pick<MapViewProps, 'viewport' | 'features'>) {
  const { polygons, circles, polylines, labels, markers } = features;
  return (
    <>
      {polygons.filter(hasEdge).map(({ key, ...polygon }) => (
        <GooglePolygon key={key} {...polygon} />
      ))}
      {circles.map(({ key, ...circle }) => (
        <GoogleCircle key={key} {...circle} />
      ))}
      {polylines.filter(hasEdge).map(({ key, ...polyline }) => (
        <GooglePolyline key={key} {...polyline} metersPerDp={getMetersPerDp(viewport)} />
      ))}
      {labels.map((label) => (
        <GoogleLabel key={label.key} label={label} />
      ))}
      {markers.map((marker) => (
        <GoogleMarker key={marker.key} marker={marker} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  assetLabel: { paddingTop: ASSET_LABEL_OFFSET_DP },
});

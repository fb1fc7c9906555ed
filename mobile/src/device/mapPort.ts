import type { AssetType, LatLng } from '@swardline/core';
import type { ComponentType } from 'react';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 21;

/** Features are supplied this far beyond each edge, so that a pan reveals them at once. */
export const OVERSCAN_DP = 96;

/** Lengths are in dp. */
export const SHAPE_STYLES = {
  polygon: { fillOpacity: 0.3, strokeWidth: 1.5 },
  circle: { fillOpacity: 0.14, strokeWidth: 1 },
  polyline: { strokeWidth: 3, dashPattern: [8, 6] },
};

/** A north-up Web Mercator camera. At `zoom` 0 the world is 256 dp wide, as in Google Maps. */
export interface MapCamera {
  center: LatLng;
  zoom: number;
}

/** In dp. */
export interface MapSize {
  width: number;
  height: number;
}

export interface MapViewport extends MapCamera, MapSize {}

interface BaseMarker {
  /** Unique among all markers, and stable between renders. */
  key: string;
  position: LatLng;
  /** The screen-reader label. */
  label: string;
}

export interface AssetMarker extends BaseMarker {
  kind: 'asset';
  assetType: AssetType;
  size: 'small' | 'large';
  isUnsynced: boolean;
}

export interface ClusterMarker extends BaseMarker {
  kind: 'cluster';
  count: number;
}

/** A shape editor's handle, the pin being placed (`target`), or the user's position. */
export const SYMBOL_KINDS = ['vertex', 'selectedVertex', 'midpoint', 'target', 'user'] as const;

export interface SymbolMarker extends BaseMarker {
  kind: (typeof SYMBOL_KINDS)[number];
}

/** Every marker is centred on its position. */
export type MapMarker = AssetMarker | ClusterMarker | SymbolMarker;

export interface MapLabel {
  key: string;
  position: LatLng;
  text: string;
  /** An asset label is drawn below `position`, and an area label is centred on it. */
  kind: 'asset' | 'area';
}

export interface MapPolygon {
  key: string;
  vertices: readonly LatLng[];
  /** In #RRGGBB format, like the colour of every shape. The fill is a translucent version of it. */
  color: string;
}

export interface MapPolyline extends MapPolygon {
  isDashed?: boolean;
}

export interface MapCircle {
  key: string;
  center: LatLng;
  radiusM: number;
  color: string;
}

/** Listed in drawing order, from bottom to top. */
export interface MapFeatures {
  polygons: readonly MapPolygon[];
  circles: readonly MapCircle[];
  polylines: readonly MapPolyline[];
  labels: readonly MapLabel[];
  markers: readonly MapMarker[];
}

/** A map only draws. Culling, clustering and hit testing are done by its caller. */
export interface MapViewProps {
  /** Controlled: the map follows it, and reports the user's gestures to `onCameraChange`. */
  viewport: MapViewport;
  features: MapFeatures;
  onCameraChange: (camera: MapCamera) => void;
  /** Called once for every tap, including a tap on a feature. */
  onPress: (position: LatLng) => void;
}

export interface MapPort {
  /** The satellite map, or null in a build without a Maps key. The app then mounts PlainMap. */
  ImageryMap: ComponentType<MapViewProps> | null;
}

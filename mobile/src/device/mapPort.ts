import type { LatLng } from '@swardline/core';
import type { ComponentType } from 'react';

export interface MapViewProps {
  onPress: (position: LatLng) => void;
}

export interface MapPort {
  /** The satellite map, or null in a build without a Maps key. The app then mounts PlainMap. */
  ImageryMap: ComponentType<MapViewProps> | null;
}

import { useIsFocused } from '@react-navigation/native';
import { latLngSchema, type LatLng } from '@swardline/core';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { z } from 'zod';
import { MIN_ZOOM, type MapCamera, type MapSize, type MapViewport } from '../../device/mapPort';
import { useLocalValue, useLocalValueActions } from '../../store';
import { arePositionsFramed, DETAIL_ZOOM, fitViewport, panViewport } from './camera';

const STORED_CAMERA = {
  key: 'mapCamera',
  schema: z.object({ topCenter: latLngSchema, zoom: z.number() }),
};
const NORTH_AMERICA_CENTER = { lat: 39, lng: -97 };
const EMPTY_PROJECT_ZOOM = 18;
/** A focus that was framed above the keyboard is framed again when the map grows by this factor. */
const REFRAME_HEIGHT_RATIO = 1.5;

/** A new `key` frames `positions`. Under one key they are kept in view until the user pans or zooms. */
export interface MapFocus {
  /** Compared by identity. */
  key: unknown;
  positions: readonly LatLng[];
}

interface FocusState {
  key: unknown;
  isFollowing: boolean;
  /** The map's height when the focus was last framed. */
  framedHeight: number;
}

interface MapViewportOptions {
  size: MapSize;
  projectCorners: readonly LatLng[];
  userPosition: LatLng | null;
  focus: MapFocus | undefined;
}

/** Until the map has been used it shows the whole project, or the user in an empty one. */
function useDefaultViewport({ size, projectCorners, userPosition }: MapViewportOptions) {
  // Kept while the user is in view, so that GPS noise does not move the map.
  const [userCamera, setUserCamera] = useState<MapCamera | null>(null);
  if (
    userPosition &&
    !(userCamera && arePositionsFramed({ ...size, ...userCamera }, [userPosition]))
  ) {
    setUserCamera({ center: userPosition, zoom: EMPTY_PROJECT_ZOOM });
  }
  return useMemo<MapViewport>(() => {
    if (projectCorners.length > 0) return fitViewport(size, projectCorners, DETAIL_ZOOM);
    return { ...size, ...(userCamera ?? { center: NORTH_AMERICA_CENTER, zoom: MIN_ZOOM }) };
  }, [size, projectCorners, userCamera]);
}

/**
 * The stored camera is anchored at the centre of the top edge, so the map does not shift when a
 * panel or the keyboard changes its height, or when another screen shows it.
 */
export function useMapViewport(options: MapViewportOptions) {
  const { size, focus } = options;
  const storedCamera = useLocalValue(STORED_CAMERA);
  const { setValue } = useLocalValueActions(STORED_CAMERA);
  const defaultViewport = useDefaultViewport(options);
  const isScreenFocused = useIsFocused();
  const focusStateRef = useRef<FocusState | null>(null);

  const storedViewport = useMemo(() => {
    if (!storedCamera) return null;
    const { topCenter, zoom } = storedCamera;
    return panViewport({ ...size, center: topCenter, zoom }, { x: 0, y: -size.height / 2 });
  }, [storedCamera, size]);
  const viewport = storedViewport ?? defaultViewport;

  function storeCamera({ center, zoom }: MapCamera) {
    const topCenter = panViewport({ ...size, center, zoom }, { x: 0, y: size.height / 2 }).center;
    // After a failed write the camera still applies until the app restarts, and no work is lost.
    setValue({ topCenter, zoom }).catch(() => {});
  }

  function moveCamera(camera: MapCamera, { resumesFollowing = false } = {}) {
    if (focusStateRef.current) focusStateRef.current.isFollowing = resumesFollowing;
    storeCamera(camera);
  }

  /** Stops the default viewport from refitting under a user who has begun to tap on it. */
  function freezeCamera() {
    if (!storedCamera) storeCamera(viewport);
  }

  const applyFocus = useEffectEvent(({ key, positions }: MapFocus) => {
    const state = focusStateRef.current?.key === key ? focusStateRef.current : null;
    if (state && !state.isFollowing) return;

    const mayZoomIn = !state || size.height > state.framedHeight * REFRAME_HEIGHT_RATIO;
    if (!mayZoomIn && arePositionsFramed(viewport, positions)) return;

    focusStateRef.current = { key, isFollowing: true, framedHeight: size.height };
    const maxZoom = mayZoomIn ? Math.max(viewport.zoom, DETAIL_ZOOM) : viewport.zoom;
    storeCamera(fitViewport(size, positions, maxZoom));
  });

  useEffect(() => {
    if (!focus) focusStateRef.current = null;
    else if (isScreenFocused && focus.positions.length > 0) applyFocus(focus);
  }, [focus, isScreenFocused, size]);

  return { viewport, moveCamera, freezeCamera };
}

import type { AssetType, LatLng } from '@swardline/core';
import Collection from 'ol/Collection';
import Feature from 'ol/Feature';
import Point from 'ol/geom/Point';
import Modify from 'ol/interaction/Modify';
import { useEffect, useEffectEvent } from 'react';
import { convertToCoordinate, convertToPosition } from './coordinates';
import { getPinStyle, SELECTION_RING_STYLE } from './featureStyles';
import { useMap, Z_INDEXES } from './MapProvider';
import { PIN_SIZE_PX } from './pinImages';
import { useVectorSource } from './useVectorSource';
import { revealPositions } from './viewport';

interface SelectedPinProps {
  type: AssetType;
  position: LatLng;
  /** Makes the pin draggable. */
  onDragEnd?: (position: LatLng) => void;
}

/** Draws a highlighted pin and brings it into view. */
export function SelectedPin({ type, position: { lat, lng }, onDragEnd }: SelectedPinProps) {
  const map = useMap();
  const source = useVectorSource({ zIndex: Z_INDEXES.editing });
  const isDraggable = onDragEnd !== undefined;
  const reportDragEnd = useEffectEvent((point: Point) =>
    onDragEnd?.(convertToPosition(point.getCoordinates())),
  );

  useEffect(() => revealPositions(map, [{ lat, lng }]), [map, lat, lng]);

  useEffect(() => {
    const point = new Point(convertToCoordinate({ lat, lng }));
    const pin = new Feature(point);
    pin.setStyle([SELECTION_RING_STYLE, getPinStyle(type)]);
    source.addFeature(pin);

    const modify = new Modify({
      features: new Collection([pin]),
      pixelTolerance: PIN_SIZE_PX,
      snapToPointer: false,
      style: [],
    });
    modify.on('modifyend', () => reportDragEnd(point));
    if (isDraggable) map.addInteraction(modify);

    return () => {
      map.removeInteraction(modify);
      source.clear();
    };
  }, [map, source, type, lat, lng, isDraggable]);

  return null;
}

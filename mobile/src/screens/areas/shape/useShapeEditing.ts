import {
  addVertex,
  deleteVertex,
  findNearestEdgeIndex,
  insertVertex,
  isAtVertexLimit,
  measureArea,
  moveVertex,
  type LatLng,
} from '@swardline/core';
import { useMemo, useState, useSyncExternalStore } from 'react';
import type { MapPress } from '../../../components/map/ProjectMapView';
import { usePorts } from '../../../device/PortsContext';
import { createShapeOverlay } from './createShapeOverlay';
import type { ShapeEdit, ShapeStore } from './shapeStore';

export type ShapeEditing = ReturnType<typeof useShapeEditing>;

interface ShapeEditingOptions {
  /** An open shape grows from its last vertex, and a closed one on its nearest edge. */
  isOpen: boolean;
  canAddByTap: boolean;
}

/** A vertex is moved by selecting it and tapping its new position, which works with gloves on. */
export function useShapeEditing(store: ShapeStore, { isOpen, canAddByTap }: ShapeEditingOptions) {
  const { haptics } = usePorts();
  const editor = useSyncExternalStore(store.subscribe, store.getEditor);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { vertices } = editor;
  const measurement = useMemo(() => measureArea(vertices), [vertices]);
  const overlay = useMemo(
    () => createShapeOverlay(vertices, measurement, selectedIndex, isOpen),
    [vertices, measurement, selectedIndex, isOpen],
  );

  function clearSelection() {
    setSelectedIndex(null);
  }

  function applyEdit(edit: ShapeEdit) {
    clearSelection();
    store.applyEdit(edit);
    haptics.playTick();
  }

  function addTappedVertex(position: LatLng) {
    applyEdit((current) =>
      isOpen
        ? addVertex(current, position)
        : insertVertex(current, findNearestEdgeIndex(current.vertices, position), position),
    );
  }

  function handleMapPress({ position, markerKey }: MapPress) {
    const handle = overlay.markers.find((marker) => marker.key === markerKey);
    if (selectedIndex !== null)
      return applyEdit((current) => moveVertex(current, selectedIndex, position));
    if (handle?.kind === 'vertex') return setSelectedIndex(handle.index);
    if (isAtVertexLimit(editor)) return;
    if (handle) {
      applyEdit((current) => insertVertex(current, handle.index, handle.position));
      setSelectedIndex(handle.index + 1);
    } else if (canAddByTap) {
      addTappedVertex(position);
    }
  }

  function deleteSelectedVertex() {
    if (selectedIndex !== null) applyEdit((current) => deleteVertex(current, selectedIndex));
  }

  return {
    editor,
    measurement,
    overlay,
    selectedIndex,
    applyEdit,
    clearSelection,
    deleteSelectedVertex,
    handleMapPress,
  };
}

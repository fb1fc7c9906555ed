import { randomUUID } from 'node:crypto';
import { measureArea } from '@swardline/core';

export function createTreeInput(overrides = {}) {
  return {
    id: randomUUID(),
    type: 'tree',
    label: 'T-0001',
    lat: 33.6846,
    lng: -117.8265,
    placeMethod: 'tap',
    ...overrides,
  };
}

/** The vertices lie on an ellipse about 200 m across. */
export function createAreaInput(vertexCount = 4) {
  const vertices = Array.from({ length: vertexCount }, (_item, index) => ({
    lat: 33.6846 + 0.001 * Math.sin((2 * Math.PI * index) / vertexCount),
    lng: -117.8265 + 0.001 * Math.cos((2 * Math.PI * index) / vertexCount),
  }));
  const { areaM2, perimeterM } = measureArea(vertices);
  return {
    id: randomUUID(),
    name: 'North lawn',
    landscapeType: 'turf',
    colorHex: '#00AA00',
    method: 'tap',
    vertices,
    areaM2,
    perimeterM,
  };
}

export function createMeterInput(assetId = null) {
  return { id: randomUUID(), assetId, label: 'North meter', unit: 'gallons', multiplier: 1 };
}

export function createReadingInput(meterId) {
  return { id: randomUUID(), meterId, value: 4516, readAt: '2020-06-10T16:00:00.000Z' };
}

export function createMaintenanceInput(assetId) {
  return { id: randomUUID(), assetId, date: '2020-06-10', action: 'Pruned' };
}

import { getAttributeDefinitions, type Area, type Asset } from '@swardline/core';

// Both functions list the public fields, so a field that is added to a record stays private.

export function pickSharedAssetFields(asset: Asset) {
  const { id, projectId, updatedAt, type, label, lat, lng, placeMethod, accuracyM } = asset;
  const attributes = Object.fromEntries(
    getAttributeDefinitions(type).map(({ key }) => [key, asset.attributes[key] ?? null]),
  );
  return { id, projectId, updatedAt, type, label, lat, lng, placeMethod, accuracyM, attributes };
}

export function pickSharedAreaFields(area: Area) {
  const { id, projectId, updatedAt, name, landscapeType, colorHex, method } = area;
  const { vertices, areaM2, perimeterM } = area;
  return {
    id,
    projectId,
    updatedAt,
    name,
    landscapeType,
    colorHex,
    method,
    vertices,
    areaM2,
    perimeterM,
  };
}

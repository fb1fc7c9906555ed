import {
  areaSchema,
  ASSET_TYPES,
  assetSchema,
  getAttributeDefinitions,
  type Asset,
} from '@swardline/core';
import { z } from 'zod';

// Both schemas list the public fields, so a field that is added to a record stays private.

const RECORD_FIELDS = { id: true, projectId: true, updatedAt: true } as const;

export const sharedAssetSchema = assetSchema.options[0]
  .pick({ ...RECORD_FIELDS, label: true, lat: true, lng: true, placeMethod: true, accuracyM: true })
  .extend({ type: z.enum(ASSET_TYPES), attributes: z.record(z.string(), z.unknown()) });

export const sharedAreaSchema = areaSchema.pick({
  ...RECORD_FIELDS,
  name: true,
  landscapeType: true,
  colorHex: true,
  method: true,
  vertices: true,
  areaM2: true,
  perimeterM: true,
});

/** Also drops attributes that this release does not define. */
export function convertToSharedAsset(asset: Asset) {
  const entries = getAttributeDefinitions(asset.type).map(({ key }) => [
    key,
    asset.attributes[key] ?? null,
  ]);
  return sharedAssetSchema.parse({ ...asset, attributes: Object.fromEntries(entries) });
}

import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  getAttributeDefinitions,
  type AssetAttributes,
  type AttributeDefinition,
} from './assetAttributes';
import { ASSET_TYPES, type AssetType } from './assetType';
import {
  calendarDateSchema,
  createListSchema,
  isStorableText,
  latLngSchema,
  notesSchema,
  recordFields,
  shortTextSchema,
} from './fields';

export const PLACE_METHODS = ['tap', 'drop', 'throw'] as const;
export type PlaceMethod = (typeof PLACE_METHODS)[number];

export const MIN_THROW_DISTANCE_M = 1;
export const MAX_THROW_DISTANCE_M = 200;

/** The asset fields that Tap, Drop and Throw always set together. */
export const placementSchema = z.object({
  ...latLngSchema.shape,
  placeMethod: z.enum(PLACE_METHODS),
  accuracyM: z.number().nonnegative().nullable().default(null),
  throwBearingDeg: z.number().min(0).max(360).nullable().default(null),
  throwDistanceM: z
    .number()
    .min(MIN_THROW_DISTANCE_M)
    .max(MAX_THROW_DISTANCE_M)
    .nullable()
    .default(null),
});
export type Placement = z.infer<typeof placementSchema>;

export function createAttributeValueSchema(definition: AttributeDefinition): z.ZodType {
  switch (definition.kind) {
    case 'text':
    case 'speciesName':
    case 'speciesRef':
      return shortTextSchema;
    case 'date':
      return calendarDateSchema;
    case 'stems':
      return createListSchema(z.number().positive(), LIMITS.stemCount);
    case 'integer':
      return z.int().min(0).max(definition.max);
    case 'length':
      return z.number().positive().max(definition.max);
    case 'choice':
      return z.enum(definition.options.map((option) => option.value));
  }
}

/** Unknown keys pass through, so an older app that edits an asset preserves newer attributes. */
const unknownAttributeSchema = z.union([shortTextSchema, z.number(), z.boolean(), z.null()]);

/** Bounds the work on an oversized object, and leaves it one attribute past the limit. */
function truncateAttributes(input: unknown): unknown {
  const keys = input && typeof input === 'object' ? Object.keys(input) : [];
  if (keys.length <= LIMITS.attributeCount) {
    return input;
  }
  return Object.fromEntries(keys.slice(0, LIMITS.attributeCount + 1).map((key) => [key, null]));
}

function hasValidKeys(attributes: object): boolean {
  const keys = Object.keys(attributes);
  return (
    keys.length <= LIMITS.attributeCount &&
    keys.every((key) => key.length <= LIMITS.nameLength && isStorableText(key))
  );
}

function createAttributesSchema(type: AssetType): z.ZodType<AssetAttributes> {
  const entries = getAttributeDefinitions(type).map(
    (definition) =>
      [definition.key, createAttributeValueSchema(definition).nullable().default(null)] as const,
  );
  const message = `Use at most ${LIMITS.attributeCount} attributes, with plain text names`;
  const schema = z
    .object(Object.fromEntries(entries))
    .catchall(unknownAttributeSchema)
    .refine(hasValidKeys, message);
  return z.preprocess(truncateAttributes, schema).prefault({});
}

function createAssetSchema(type: AssetType) {
  return z.object({
    ...recordFields,
    type: z.literal(type),
    label: shortTextSchema.default(''),
    ...placementSchema.shape,
    attributes: createAttributesSchema(type),
    notes: notesSchema.default(''),
  });
}

const [firstAssetType, ...otherAssetTypes] = ASSET_TYPES;

export const assetSchema = z.discriminatedUnion('type', [
  createAssetSchema(firstAssetType),
  ...otherAssetTypes.map(createAssetSchema),
]);
export type Asset = z.infer<typeof assetSchema>;

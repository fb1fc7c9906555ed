import { z } from 'zod';
import {
  createAttributeValueSchema,
  getAttributeDefinitions,
  notesSchema,
  shortTextSchema,
  TRUNK_DIAMETER,
  type AssetAttributes,
} from '../entities';
import { LIMITS } from '../limits';
import { numberTextSchema, type UnitSystem } from '../units';
import {
  assetFormValuesSchema,
  getScalarAttributes,
  type AssetFields,
  type AssetFormValues,
  type ScalarAttribute,
} from './assetFormValues';
import { combineStems, createLengthTextSchema, createStemTextSchema } from './assetSizes';

const limitedValuesSchema = assetFormValuesSchema.extend({
  label: shortTextSchema,
  notes: notesSchema.trim(),
  extraStems: assetFormValuesSchema.shape.extraStems.max(
    LIMITS.stemCount - 1,
    `A tree can have up to ${LIMITS.stemCount} stems`,
  ),
});

const blankAsNullSchema = z.string().transform((text): unknown => text.trim() || null);

function createAttributeTextSchema(
  definition: ScalarAttribute,
  unitSystem: UnitSystem,
  storedAttributes: AssetAttributes,
): z.ZodType {
  switch (definition.kind) {
    case 'length':
      return createLengthTextSchema(definition, unitSystem, storedAttributes);
    case 'integer': {
      const message = `Enter a whole number from 0 to ${definition.max}`;
      return numberTextSchema.pipe(
        z.int(message).min(0, message).max(definition.max, message).nullable(),
      );
    }
    default:
      return blankAsNullSchema.pipe(createAttributeValueSchema(definition).nullable());
  }
}

/** Returns the attributes of `asset` that the attribute table does not define for its type. */
function getUnknownAttributes(asset: AssetFields): Record<string, unknown> {
  const knownKeys = new Set<string>(getAttributeDefinitions(asset.type).map(({ key }) => key));
  return Object.fromEntries(
    Object.entries(asset.attributes).filter(([key]) => !knownKeys.has(key)),
  );
}

/**
 * Returns the schema that converts form values, typed in `unitSystem`, to stored fields.
 * `editedAsset` supplies the unknown attributes and the exact values of unchanged sizes.
 */
export function createAssetFormSchema(
  unitSystem: UnitSystem,
  editedAsset?: AssetFields | null,
): z.ZodType<AssetFields, AssetFormValues> {
  const storedAttributes = editedAsset?.attributes ?? {};

  return limitedValuesSchema.transform((values, context) => {
    function parseField<Value>(schema: z.ZodType<Value>, text: string, path: PropertyKey[]) {
      const result = schema.safeParse(text);
      for (const { message } of result.error?.issues ?? []) {
        context.addIssue({ code: 'custom', message, path });
      }
      return result.data ?? null;
    }

    function parseTrunk() {
      const stemSchema = createStemTextSchema(values.isCircumference, unitSystem, storedAttributes);
      const diametersCm = [
        parseField(stemSchema, values.attributes.dbhCm ?? '', ['attributes', 'dbhCm']),
        ...values.extraStems.map((stem, index) =>
          parseField(stemSchema, stem.size, ['extraStems', index, 'size']),
        ),
      ];
      const trunk = combineStems(diametersCm.filter((diameterCm) => diameterCm !== null));
      if (trunk.dbhCm !== null && trunk.dbhCm > TRUNK_DIAMETER.max) {
        const message = 'These stems add up to more than any tree. Check their sizes.';
        context.addIssue({ code: 'custom', message, path: ['attributes', 'dbhCm'] });
      }
      // An imported tree's diameter may have been combined or rounded by another rule.
      const hasSameStems =
        trunk.stemsCm && trunk.stemsCm.join() === storedAttributes.stemsCm?.join();
      return hasSameStems ? { ...trunk, dbhCm: storedAttributes.dbhCm ?? trunk.dbhCm } : trunk;
    }

    const attributes = editedAsset ? getUnknownAttributes(editedAsset) : {};
    for (const definition of getScalarAttributes(values.type)) {
      const { key } = definition;
      if (key === 'dbhCm') {
        Object.assign(attributes, parseTrunk());
      } else {
        const schema = createAttributeTextSchema(definition, unitSystem, storedAttributes);
        attributes[key] = parseField(schema, values.attributes[key] ?? '', ['attributes', key]);
      }
    }
    return { type: values.type, label: values.label, notes: values.notes, attributes };
  });
}

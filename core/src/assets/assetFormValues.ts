import { z } from 'zod';
import {
  ASSET_TYPES,
  getAttributeDefinitions,
  type Asset,
  type AssetAttribute,
  type AssetAttributes,
  type AssetType,
} from '../entities';
import {
  convertToDisplayLength,
  formatNumberInput,
  type StoredLengthUnit,
  type UnitSystem,
} from '../units';

/** The part of an asset that the form edits. */
export type AssetFields = Pick<Asset, 'type' | 'label' | 'attributes' | 'notes'>;

/** An attribute that the form holds as one string. */
export type ScalarAttribute = Exclude<AssetAttribute, { kind: 'stems' }>;
export type LengthAttribute = Extract<AssetAttribute, { kind: 'length' }>;

/** The shape of the form's unvalidated input, which is also what a draft stores. */
export const assetFormValuesSchema = z.object({
  type: z.enum(ASSET_TYPES),
  label: z.string(),
  notes: z.string(),
  /** Has the keys of all types, so a change of type loses no input. `dbhCm` is the first stem. */
  attributes: z.record(z.string(), z.string()),
  /** The stems after the first. */
  extraStems: z.array(z.object({ size: z.string() })),
  /** Whether the stem sizes are circumferences instead of diameters. */
  isCircumference: z.boolean(),
});
export type AssetFormValues = z.infer<typeof assetFormValuesSchema>;

export function getScalarAttributes(type: AssetType): ScalarAttribute[] {
  return getAttributeDefinitions(type).filter((definition) => definition.kind !== 'stems');
}

export function formatLengthInput(
  storedValue: number,
  storedUnit: StoredLengthUnit,
  unitSystem: UnitSystem,
): string {
  return formatNumberInput(convertToDisplayLength(storedValue, storedUnit, unitSystem));
}

/** A single-stem tree stores only `dbhCm`. */
export function getStemDiametersCm({ dbhCm, stemsCm }: AssetAttributes): number[] {
  if (stemsCm && stemsCm.length > 1) return stemsCm;
  return dbhCm ? [dbhCm] : [];
}

function formatAttributeInput(
  definition: ScalarAttribute,
  attributes: AssetAttributes,
  unitSystem: UnitSystem,
): string {
  if (definition.kind !== 'length') return String(attributes[definition.key] ?? '');
  const storedValue = attributes[definition.key];
  return storedValue ? formatLengthInput(storedValue, definition.unit, unitSystem) : '';
}

/** Returns the form's default values. A new asset needs only `type` and `label`. */
export function createAssetFormValues(
  asset: Pick<AssetFields, 'type' | 'label'> & Partial<AssetFields>,
  unitSystem: UnitSystem,
): AssetFormValues {
  const { type, label, notes = '', attributes = {} } = asset;
  const attributeTexts = Object.fromEntries(
    ASSET_TYPES.flatMap(getScalarAttributes).map((definition) => [
      definition.key,
      formatAttributeInput(definition, attributes, unitSystem),
    ]),
  );
  const stemDiametersCm = type === 'tree' ? getStemDiametersCm(attributes) : [];
  const [firstStemText = '', ...extraStemTexts] = stemDiametersCm.map((diameterCm) =>
    formatLengthInput(diameterCm, 'cm', unitSystem),
  );
  return {
    type,
    label,
    notes,
    attributes: { ...attributeTexts, dbhCm: firstStemText },
    extraStems: extraStemTexts.map((size) => ({ size })),
    isCircumference: false,
  };
}

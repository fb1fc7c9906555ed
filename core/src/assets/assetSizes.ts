import { z } from 'zod';
import { getAttributeDefinitions, TRUNK_DIAMETER, type AssetAttributes } from '../entities';
import {
  convertToStoredLength,
  formatLength,
  numberTextSchema,
  roundToDecimals,
  type UnitSystem,
} from '../units';
import {
  formatLengthInput,
  getStemDiametersCm,
  type AssetFields,
  type AssetFormValues,
  type LengthAttribute,
} from './assetFormValues';
import { formatSize } from './formatAsset';

export const TRUNK_MEASURE_OPTIONS = [
  { value: 'diameter', label: 'Diameter' },
  { value: 'circumference', label: 'Circumference' },
] as const;

/** The resolution of a diameter tape, in decimals of the display unit. */
const DIAMETER_DECIMAL_COUNT = 1;
const COMBINED_DIAMETER_DECIMAL_COUNT = 2;

function createStoredLengthSchema(definition: LengthAttribute, unitSystem: UnitSystem) {
  const maxText = formatLength(definition.max, definition.unit, unitSystem);
  return z
    .number()
    .positive('Enter a size above 0, or leave it blank')
    .max(definition.max, `${definition.label} must be under ${maxText}`)
    .nullable();
}

/** Input that equals the rounded display of one of `storedValues` parses to that exact value. */
function createLosslessLengthSchema(
  definition: LengthAttribute,
  unitSystem: UnitSystem,
  storedValues: number[],
) {
  const { unit } = definition;
  return numberTextSchema
    .transform((displayValue) => {
      if (displayValue === null) return null;
      const unchangedValue = storedValues.find(
        (storedValue) => Number(formatLengthInput(storedValue, unit, unitSystem)) === displayValue,
      );
      return unchangedValue ?? convertToStoredLength(displayValue, unit, unitSystem);
    })
    .pipe(createStoredLengthSchema(definition, unitSystem));
}

/** Parses a length typed in `unitSystem` to its stored unit, or to null when blank. */
export function createLengthTextSchema(
  definition: LengthAttribute,
  unitSystem: UnitSystem,
  storedAttributes: AssetAttributes,
): z.ZodType<number | null, string> {
  const storedValue = storedAttributes[definition.key];
  return createLosslessLengthSchema(definition, unitSystem, storedValue ? [storedValue] : []);
}

/** Parses one stem's diameter or circumference to a diameter in cm, or to null when blank. */
export function createStemTextSchema(
  isCircumference: boolean,
  unitSystem: UnitSystem,
  storedAttributes: AssetAttributes = {},
): z.ZodType<number | null, string> {
  if (!isCircumference) {
    const storedDiametersCm = getStemDiametersCm(storedAttributes);
    return createLosslessLengthSchema(TRUNK_DIAMETER, unitSystem, storedDiametersCm);
  }
  return numberTextSchema
    .transform((circumference) => {
      if (circumference === null) return null;
      const diameter = roundToDecimals(circumference / Math.PI, DIAMETER_DECIMAL_COUNT);
      return convertToStoredLength(diameter, 'cm', unitSystem);
    })
    .pipe(createStoredLengthSchema(TRUNK_DIAMETER, unitSystem));
}

/**
 * Returns a stem's text after the measure changes to `isCircumference`. A stored diameter is
 * converted, so that it keeps its meaning. Typed text stays, since the change says what it is.
 */
export function convertStemText(
  text: string,
  isCircumference: boolean,
  unitSystem: UnitSystem,
  storedAttributes: AssetAttributes = {},
): string {
  for (const diameterCm of getStemDiametersCm(storedAttributes)) {
    const diameterText = formatLengthInput(diameterCm, 'cm', unitSystem);
    const circumferenceText = formatLengthInput(diameterCm * Math.PI, 'cm', unitSystem);
    if (isCircumference && text === diameterText) return circumferenceText;
    if (!isCircumference && text === circumferenceText) return diameterText;
  }
  return text;
}

/** The root of the summed squares is the diameter of one stem with the same basal area. */
export function combineStems(diametersCm: number[]) {
  if (diametersCm.length <= 1) return { dbhCm: diametersCm[0] ?? null, stemsCm: null };
  return {
    dbhCm: roundToDecimals(Math.hypot(...diametersCm), COMBINED_DIAMETER_DECIMAL_COUNT),
    stemsCm: diametersCm,
  };
}

/**
 * Describes the diameter that a circumference or several stems produce. Returns null when the
 * diameter is typed directly, or when a stem is invalid.
 */
export function describeDerivedDiameter(
  values: Pick<AssetFormValues, 'attributes' | 'extraStems' | 'isCircumference'>,
  unitSystem: UnitSystem,
): string | null {
  const stemTexts = [values.attributes.dbhCm, ...values.extraStems.map((stem) => stem.size)];
  const stemSchema = createStemTextSchema(values.isCircumference, unitSystem);
  const diametersCm = z.array(stemSchema).safeParse(stemTexts).data ?? [];
  const { dbhCm, stemsCm } = combineStems(diametersCm.filter((diameterCm) => diameterCm !== null));
  if (dbhCm === null) return null;
  const diameterText = formatSize(dbhCm, 'cm', unitSystem);
  if (stemsCm) return `Combined diameter of ${stemsCm.length} stems: ${diameterText}`;
  return values.isCircumference ? `Diameter: ${diameterText}` : null;
}

/** Returns the message to confirm before saving an implausible size, or null when there is none. */
export function describeImplausibleSizes(
  fields: AssetFields,
  unitSystem: UnitSystem,
  editedAsset?: AssetFields | null,
): string | null {
  const sentences = getAttributeDefinitions(fields.type)
    .filter((definition) => definition.kind === 'length')
    .flatMap(({ key, label, unit, plausibleMax }) => {
      const value = fields.attributes[key];
      const isAlreadyStored = value === editedAsset?.attributes[key];
      if (!value || value <= plausibleMax || isAlreadyStored) return [];
      return `A ${label.toLowerCase()} of ${formatSize(value, unit, unitSystem)} is unusually large.`;
    });
  return sentences.join(' ') || null;
}

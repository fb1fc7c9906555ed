import {
  ASSET_TYPE_INFO,
  CONDITION,
  getAttributeDefinitions,
  RISK,
  type AssetAttribute,
  type AssetAttributes,
  type AttributeKey,
} from '../entities';
import type { Tone } from '../theme';
import {
  convertToDisplayLength,
  formatCalendarDate,
  formatLength,
  type StoredLengthUnit,
  type UnitSystem,
} from '../units';
import type { AssetFields } from './assetFormValues';

export const CONDITION_TONES = {
  good: 'success',
  fair: 'info',
  poor: 'warning',
  dead: 'danger',
} as const satisfies Record<NonNullable<AssetAttributes['condition']>, Tone>;

export const RISK_TONES = {
  low: 'neutral',
  moderate: 'warning',
  high: 'danger',
} as const satisfies Record<NonNullable<AssetAttributes['risk']>, Tone>;

/** Returns the recorded condition and risk, each with the tone of its status pill. */
export function getRatings({ condition, risk }: AssetAttributes): { label: string; tone: Tone }[] {
  return [
    ...CONDITION.options
      .filter(({ value }) => value === condition)
      .map(({ value, label }) => ({ label, tone: CONDITION_TONES[value] })),
    ...RISK.options
      .filter(({ value }) => value === risk)
      .map(({ value, label }) => ({ label: `${label} risk`, tone: RISK_TONES[value] })),
  ];
}

/** A size under 10 keeps two decimals, which pipe sizes such as 1.25 in need. */
export function formatSize(
  storedValue: number,
  storedUnit: StoredLengthUnit,
  unitSystem: UnitSystem,
): string {
  const decimalCount = convertToDisplayLength(storedValue, storedUnit, unitSystem) < 10 ? 2 : 1;
  return formatLength(storedValue, storedUnit, unitSystem, decimalCount);
}

/** Returns the display text of one attribute, or null when it is unrecorded. */
export function formatAttribute(
  definition: AssetAttribute,
  attributes: AssetAttributes,
  unitSystem: UnitSystem,
): string | null {
  const value = attributes[definition.key];
  if (value === undefined || value === null || value === '') return null;
  if (Array.isArray(value)) {
    return value.map((diameterCm) => formatSize(diameterCm, 'cm', unitSystem)).join(', ') || null;
  }
  switch (definition.kind) {
    case 'length':
      return formatSize(Number(value), definition.unit, unitSystem);
    case 'date':
      return formatCalendarDate(String(value));
    case 'choice':
      return definition.options.find((option) => option.value === value)?.label ?? null;
    default:
      return String(value);
  }
}

export interface AttributeRow {
  key: AttributeKey;
  label: string;
  text: string;
}

/** Returns the recorded attributes of `asset` for display, without the internal species id. */
export function getAttributeRows(
  asset: Pick<AssetFields, 'type' | 'attributes'>,
  unitSystem: UnitSystem,
): AttributeRow[] {
  return getAttributeDefinitions(asset.type).flatMap((definition) => {
    const text = formatAttribute(definition, asset.attributes, unitSystem);
    if (text === null || definition.kind === 'speciesRef') return [];
    return { key: definition.key, label: definition.label, text };
  });
}

/** Returns the label, or the type's name for an unlabelled asset. */
export function getAssetName(asset: Pick<AssetFields, 'type' | 'label'>): string {
  return asset.label || ASSET_TYPE_INFO[asset.type].label;
}

/** Returns the species, or the type's name for an asset without one. */
export function getAssetSummary(asset: Pick<AssetFields, 'type' | 'attributes'>): string {
  return asset.attributes.speciesName || ASSET_TYPE_INFO[asset.type].label;
}

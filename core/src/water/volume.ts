import { METER_UNITS, type Meter, type MeterUnit } from '../entities';
import { formatNumber, type UnitSystem } from '../units';

export const METER_UNIT_LABELS: Record<MeterUnit, string> = {
  gallons: 'Gallons',
  cubic_feet: 'Cubic feet',
  hcf: 'HCF',
  m3: 'Cubic metres',
};

export const METER_UNIT_OPTIONS = METER_UNITS.map((unit) => ({
  value: unit,
  label: METER_UNIT_LABELS[unit],
}));

export const METER_UNIT_SYMBOLS: Record<MeterUnit, string> = {
  gallons: 'gal',
  cubic_feet: 'ft³',
  hcf: 'HCF',
  m3: 'm³',
};

/** Exact by definition. The gallon is the US gallon, and 1 HCF is 100 ft³. */
const M3_PER_UNIT: Record<MeterUnit, number> = {
  gallons: 0.003785411784,
  cubic_feet: 0.028316846592,
  hcf: 2.8316846592,
  m3: 1,
};

/** The precision of typed values: dial readings, multipliers and budgets. */
export const TYPED_DECIMAL_COUNT = 9;

export function convertVolume(volume: number, fromUnit: MeterUnit, toUnit: MeterUnit): number {
  return (volume * M3_PER_UNIT[fromUnit]) / M3_PER_UNIT[toUnit];
}

export function formatDialValue(value: number): string {
  return formatNumber(value, TYPED_DECIMAL_COUNT);
}

/** Formats what a meter's dial counts: "HCF", "Gallons × 100". */
export function formatMeterScale({ unit, multiplier }: Pick<Meter, 'unit' | 'multiplier'>): string {
  const unitLabel = METER_UNIT_LABELS[unit];
  return multiplier === 1 ? unitLabel : `${unitLabel} × ${formatDialValue(multiplier)}`;
}

/** Says what to type for a reading, so that nobody applies `multiplier` twice. */
export function describeDialScale({
  unit,
  multiplier,
}: Pick<Meter, 'unit' | 'multiplier'>): string {
  const scaleText = `1 on the dial is ${formatDialValue(multiplier)} ${METER_UNIT_SYMBOLS[unit]}.`;
  return multiplier === 1 ? scaleText : `Type it as shown, without multiplying. ${scaleText}`;
}

/** Formats `volume` without a unit, with more decimals for a smaller value. */
export function formatVolumeNumber(volume: number): string {
  if (volume >= 100) return formatNumber(volume);
  return formatNumber(volume, volume >= 10 ? 1 : 2);
}

export function formatVolume(volume: number, unit: MeterUnit): string {
  return `${formatVolumeNumber(volume)} ${METER_UNIT_SYMBOLS[unit]}`;
}

/** Formats `volume` in gallons or m³ by `unitSystem`. Returns null when that is already `unit`. */
export function formatConvertedVolume(
  volume: number,
  unit: MeterUnit,
  unitSystem: UnitSystem,
): string | null {
  const displayUnit = unitSystem === 'metric' ? 'm3' : 'gallons';
  if (displayUnit === unit) return null;
  return formatVolume(convertVolume(volume, unit, displayUnit), displayUnit);
}

/** Formats `volume` with its conversion: "16 HCF (11,969 gal)". */
export function formatVolumeWithConversion(
  volume: number,
  unit: MeterUnit,
  unitSystem: UnitSystem,
): string {
  const volumeText = formatVolume(volume, unit);
  const convertedText = formatConvertedVolume(volume, unit, unitSystem);
  return convertedText ? `${volumeText} (${convertedText})` : volumeText;
}

import { formatNumber } from './formatNumber';
import type { UnitSystem } from './length';

export const M2_PER_SQUARE_FOOT = 0.09290304;
export const M2_PER_ACRE = 4046.8564224;
const M2_PER_HECTARE = 10_000;

/** Formats `areaM2` in m² or ft². */
export function formatArea(areaM2: number, unitSystem: UnitSystem): string {
  const value = unitSystem === 'metric' ? areaM2 : areaM2 / M2_PER_SQUARE_FOOT;
  return `${formatNumber(value, value < 100 ? 1 : 0)} ${unitSystem === 'metric' ? 'm²' : 'ft²'}`;
}

/** Formats `areaM2` in hectares or acres. */
export function formatLandArea(areaM2: number, unitSystem: UnitSystem): string {
  const value = areaM2 / (unitSystem === 'metric' ? M2_PER_HECTARE : M2_PER_ACRE);
  const valueText = formatNumber(value, value < 0.1 ? 4 : 2);
  if (unitSystem === 'metric') return `${valueText} ha`;
  return `${valueText} ${valueText === '1' ? 'acre' : 'acres'}`;
}

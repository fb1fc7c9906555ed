import { formatArea, formatLandArea, formatLength, type UnitSystem } from '@swardline/core';

/** Formats `areaM2` as "600 m² · 0.06 ha". */
export function formatAreaSize(areaM2: number, unitSystem: UnitSystem): string {
  return `${formatArea(areaM2, unitSystem)} · ${formatLandArea(areaM2, unitSystem)}`;
}

export function formatPerimeter(perimeterM: number, unitSystem: UnitSystem): string {
  return formatLength(perimeterM, 'm', unitSystem, perimeterM < 30 ? 1 : 0);
}

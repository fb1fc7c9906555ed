import { convertToDisplayLength, formatNumber, type UnitSystem } from '@swardline/core';

const MAX_WIDTH_DP = 88;
const LARGE_UNITS = {
  metric: { symbol: 'km', smallSymbol: 'm', smallUnitCount: 1000 },
  imperial: { symbol: 'mi', smallSymbol: 'ft', smallUnitCount: 5280 },
} as const;

/** Returns the longest bar that fits and whose length is 1, 2 or 5 times a power of ten. */
export function getMapScale(
  metersPerDp: number,
  unitSystem: UnitSystem,
): { label: string; widthDp: number } {
  const { symbol, smallSymbol, smallUnitCount } = LARGE_UNITS[unitSystem];
  const maxSmallLength = convertToDisplayLength(metersPerDp * MAX_WIDTH_DP, 'm', unitSystem);
  const isLargeUnit = maxSmallLength >= smallUnitCount;
  const maxLength = isLargeUnit ? maxSmallLength / smallUnitCount : maxSmallLength;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((step) => step * magnitude <= maxLength) ?? 1);
  return {
    label: `${formatNumber(length, 1)} ${isLargeUnit ? symbol : smallSymbol}`,
    widthDp: (MAX_WIDTH_DP * length) / maxLength,
  };
}

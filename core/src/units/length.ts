import { formatNumber, roundToDecimals } from './formatNumber';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export type StoredLengthUnit = 'cm' | 'm';

const IMPERIAL_UNITS = {
  cm: { symbol: 'in', metricSize: 2.54 },
  m: { symbol: 'ft', metricSize: 0.3048 },
} as const;

/** Keeps any value typed with up to four decimals exact, and removes floating-point error. */
const CONVERSION_DECIMAL_COUNT = 8;

/** Returns the symbol of the unit in which a user of `unitSystem` sees `storedUnit`. */
export function getLengthSymbol(storedUnit: StoredLengthUnit, unitSystem: UnitSystem): string {
  return unitSystem === 'metric' ? storedUnit : IMPERIAL_UNITS[storedUnit].symbol;
}

export function convertToDisplayLength(
  storedValue: number,
  storedUnit: StoredLengthUnit,
  unitSystem: UnitSystem,
): number {
  if (unitSystem === 'metric') return storedValue;
  return roundToDecimals(
    storedValue / IMPERIAL_UNITS[storedUnit].metricSize,
    CONVERSION_DECIMAL_COUNT,
  );
}

export function convertToStoredLength(
  displayValue: number,
  storedUnit: StoredLengthUnit,
  unitSystem: UnitSystem,
): number {
  if (unitSystem === 'metric') return displayValue;
  return roundToDecimals(
    displayValue * IMPERIAL_UNITS[storedUnit].metricSize,
    CONVERSION_DECIMAL_COUNT,
  );
}

export function formatLength(
  storedValue: number,
  storedUnit: StoredLengthUnit,
  unitSystem: UnitSystem,
  maxDecimalCount = 0,
): string {
  const displayValue = convertToDisplayLength(storedValue, storedUnit, unitSystem);
  return `${formatNumber(displayValue, maxDecimalCount)} ${getLengthSymbol(storedUnit, unitSystem)}`;
}

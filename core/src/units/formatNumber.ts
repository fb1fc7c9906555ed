export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Formats `value` for an input field: no group separators and no trailing zeros. */
export function formatNumberInput(value: number | null, maxDecimalCount = 2): string {
  return value === null ? '' : String(roundToDecimals(value, maxDecimalCount));
}

/** Formats `value` for display. Avoids Intl.NumberFormat, which is slow in list rows on Hermes. */
export function formatNumber(value: number, maxDecimalCount = 0): string {
  const [integerPart = '', fractionPart] = formatNumberInput(value, maxDecimalCount).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
}

/** Formats `count` with its noun: "1 tree", "5,000 trees". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatFileSize(sizeBytes: number): string {
  const sizeKb = Math.ceil(sizeBytes / 1000);
  return sizeKb < 1000 ? `${sizeKb} kB` : `${formatNumber(sizeKb / 1000, 1)} MB`;
}

import { ASSET_TYPE_INFO, type Asset, type AssetType } from '../entities';

/** Captures the text before the last number, and that number. */
const NUMBERED_LABEL = /^(.*\D)?(\d{1,15})\D*$/;
const FIRST_LABEL_DIGIT_COUNT = 4;

interface NumberedLabel {
  prefix: string;
  number: number;
  digitCount: number;
}

function parseLabel(label: string): NumberedLabel | null {
  const match = NUMBERED_LABEL.exec(label);
  if (!match) return null;
  const [, prefix = '', digits = ''] = match;
  return { prefix, number: Number(digits), digitCount: digits.length };
}

function formatLabel({ prefix, number, digitCount }: NumberedLabel): string {
  return prefix + String(number).padStart(digitCount, '0');
}

/** Returns the highest label that has the prefix of the most recently saved asset of `type`. */
function findHighestLabel(assets: readonly Asset[], type: AssetType): NumberedLabel | undefined {
  const highestByPrefix = new Map<string, NumberedLabel>();
  let latest = { prefix: '', updatedAt: '' };
  for (const asset of assets) {
    const label = asset.type === type ? parseLabel(asset.label) : null;
    if (!label) continue;
    const { prefix } = label;
    const highestNumber = highestByPrefix.get(prefix)?.number ?? -1;
    if (label.number > highestNumber) highestByPrefix.set(prefix, label);
    if (asset.updatedAt >= latest.updatedAt) latest = { prefix, updatedAt: asset.updatedAt };
  }
  return highestByPrefix.get(latest.prefix);
}

/**
 * Returns the first unused label after `previousLabel`, the label of the user's last new asset of
 * `type`, so that each crew stays in its own tag range. Without one, follows the highest label.
 */
export function getNextLabel(
  assets: readonly Asset[],
  type: AssetType,
  previousLabel = '',
): string {
  const series = parseLabel(previousLabel) ??
    findHighestLabel(assets, type) ?? {
      prefix: `${ASSET_TYPE_INFO[type].labelPrefix}-`,
      number: 0,
      digitCount: FIRST_LABEL_DIGIT_COUNT,
    };
  let number = series.number + 1;
  const nextLabel = formatLabel({ ...series, number });
  if (!isDuplicateLabel(assets, nextLabel)) return nextLabel;

  const usedLabels = new Set(assets.map((asset) => asset.label.toUpperCase()));
  while (usedLabels.has(formatLabel({ ...series, number }).toUpperCase())) number++;
  return formatLabel({ ...series, number });
}

/** Tests whether an asset other than `ownAssetId` has `label`, ignoring case and outer spaces. */
export function isDuplicateLabel(
  assets: readonly Asset[],
  label: string,
  ownAssetId?: string,
): boolean {
  const normalizedLabel = label.trim().toUpperCase();
  return (
    normalizedLabel !== '' &&
    assets.some((asset) => asset.label.toUpperCase() === normalizedLabel && asset.id !== ownAssetId)
  );
}

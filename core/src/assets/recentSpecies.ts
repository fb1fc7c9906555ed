import type { Asset } from '../entities';

const RECENT_SPECIES_COUNT = 8;

export interface RecordedSpecies {
  speciesName: string;
  /** Null for a free-text name. */
  speciesRefId: string | null;
}

/** Returns the distinct species of the most recently saved trees, newest first. */
export function getRecentSpecies(assets: readonly Asset[]): RecordedSpecies[] {
  const latestAssetByName = new Map<string, Asset>();
  for (const asset of assets) {
    const { speciesName } = asset.attributes;
    if (!speciesName) continue;
    const latestAsset = latestAssetByName.get(speciesName);
    if (!latestAsset || asset.updatedAt > latestAsset.updatedAt) {
      latestAssetByName.set(speciesName, asset);
    }
  }
  return [...latestAssetByName]
    .sort(([, first], [, second]) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
    .slice(0, RECENT_SPECIES_COUNT)
    .map(([speciesName, asset]) => ({
      speciesName,
      speciesRefId: asset.attributes.speciesRefId ?? null,
    }));
}

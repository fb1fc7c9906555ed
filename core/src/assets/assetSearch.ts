import {
  ASSET_TYPE_INFO,
  ASSET_TYPES,
  type Asset,
  type AssetAttributes,
  type AssetType,
  type Species,
} from '../entities';
import { foldText, splitWords } from '../species/splitWords';

type SearchableAsset = Pick<Asset, 'type' | 'label' | 'attributes'>;

/** A criterion that is absent or null matches every asset. */
export interface AssetFilter extends Pick<AssetAttributes, 'condition' | 'risk'> {
  query: string;
  type?: AssetType | null;
}

/** Matches `word` at a word start. A number may follow zeros, so "41" matches "T-0041". */
function createWordPattern(word: string): RegExp {
  if (/^\d/.test(word)) return new RegExp(`(?:^|\\D)0*${word}`);
  const escapedWord = word.replace(/[$*+?[\\\]^{|}]/g, '\\$&');
  return new RegExp(`(?:^|[^a-z])${escapedWord}`, 'i');
}

/** Tests each distinct type and species once, which leaves one label test for each asset. */
function createWordMatcher(word: string, commonNameById: Map<unknown, string>) {
  const pattern = createWordPattern(word);
  const matchesText = (text: string) => pattern.test(foldText(text));
  const matchingTypes = new Set(
    ASSET_TYPES.filter((type) => matchesText(ASSET_TYPE_INFO[type].label)),
  );
  const isMatchBySpeciesName = new Map<string, boolean>();

  function matchesSpecies({ speciesName, speciesRefId }: AssetAttributes): boolean {
    if (!speciesName) return false;
    let isMatch = isMatchBySpeciesName.get(speciesName);
    if (isMatch === undefined) {
      isMatch = matchesText(`${speciesName} ${commonNameById.get(speciesRefId) ?? ''}`);
      isMatchBySpeciesName.set(speciesName, isMatch);
    }
    return isMatch;
  }

  return ({ type, attributes, label }: SearchableAsset) =>
    matchingTypes.has(type) || matchesSpecies(attributes) || matchesText(label);
}

/**
 * Returns a function that filters `assets`, preserving their order. The query matches word starts
 * in the label, type and species, and in the common name that `speciesList` gives the species.
 */
export function createAssetSearch<Item extends SearchableAsset>(
  assets: readonly Item[],
  speciesList: readonly Species[] = [],
): (filter: AssetFilter) => Item[] {
  const commonNameById = new Map(speciesList.map((species) => [species.id, species.commonName]));

  return function searchAssets({ query, type, condition, risk }) {
    let matches = assets.filter(
      (asset) =>
        (!type || asset.type === type) &&
        (!condition || asset.attributes.condition === condition) &&
        (!risk || asset.attributes.risk === risk),
    );
    for (const word of new Set(splitWords(query))) {
      matches = matches.filter(createWordMatcher(word, commonNameById));
    }
    return matches;
  };
}

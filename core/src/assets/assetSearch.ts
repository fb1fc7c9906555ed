import {
  ASSET_TYPE_INFO,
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

/** Copies the searchable text into compact arrays, so that a query reads no asset objects. */
function createTextIndex(assets: readonly SearchableAsset[], speciesList: readonly Species[]) {
  const commonNameById = new Map(speciesList.map((species) => [species.id, species.commonName]));
  const descriptionByName = new Map<string, string>();

  function getDescription({ type, attributes: { speciesName, speciesRefId } }: SearchableAsset) {
    const name = speciesName ?? type;
    let description = descriptionByName.get(name);
    if (description === undefined) {
      const commonName = commonNameById.get(speciesRefId ?? '');
      description = foldText([ASSET_TYPE_INFO[type].label, speciesName, commonName].join(' '));
      descriptionByName.set(name, description);
    }
    return description;
  }

  return {
    // One call folds all labels. A label cannot contain NUL.
    labels: foldText(assets.map((asset) => asset.label).join('\0')).split('\0'),
    descriptions: assets.map(getDescription),
    distinctDescriptions: [...descriptionByName.values()],
  };
}
type TextIndex = ReturnType<typeof createTextIndex>;

function createWordMatcher(
  word: string,
  { labels, descriptions, distinctDescriptions }: TextIndex,
) {
  const pattern = createWordPattern(word);
  const matchingDescriptions = new Set(distinctDescriptions.filter((text) => pattern.test(text)));
  return (assetIndex: number) =>
    matchingDescriptions.has(descriptions[assetIndex] ?? '') ||
    pattern.test(labels[assetIndex] ?? '');
}

/**
 * Returns a function that filters `assets`, preserving their order. The query matches word starts
 * in the label, type and species, and in the common name that `speciesList` gives the species.
 */
export function createAssetSearch<Item extends SearchableAsset>(
  assets: readonly Item[],
  speciesList: readonly Species[] = [],
): (filter: AssetFilter) => Item[] {
  let textIndex: TextIndex | undefined;

  return function searchAssets({ query, type, condition, risk }) {
    const wordMatchers = splitWords(query).map((word) => {
      // Built at the first query, so that opening a list does not pay for it.
      textIndex ??= createTextIndex(assets, speciesList);
      return createWordMatcher(word, textIndex);
    });
    return assets.filter(
      (asset, index) =>
        wordMatchers.every((matchesWord) => matchesWord(index)) &&
        (!type || asset.type === type) &&
        (!condition || asset.attributes.condition === condition) &&
        (!risk || asset.attributes.risk === risk),
    );
  };
}

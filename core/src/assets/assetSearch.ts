import {
  ASSET_TYPE_INFO,
  type Asset,
  type AssetAttributes,
  type AssetType,
  type Species,
} from '../entities';
import { splitWords } from '../species/splitWords';

type SearchableAsset = Pick<Asset, 'type' | 'label' | 'attributes'>;

/** A criterion that is absent or null matches every asset. */
export interface AssetFilter extends Pick<AssetAttributes, 'condition' | 'risk'> {
  query: string;
  type?: AssetType | null;
}

/** Prefixes each word with a space, so that a substring test matches only at word starts. */
function createSearchText(text: string): string {
  return ` ${splitWords(text).join(' ')}`;
}

function createSearchTexts(assets: readonly SearchableAsset[], speciesList: readonly Species[]) {
  const commonNameById = new Map(speciesList.map((species) => [species.id, species.commonName]));
  const textByDescription = new Map<string, string>();

  function getDescriptionText({ type, attributes }: SearchableAsset): string {
    const commonName = commonNameById.get(attributes.speciesRefId ?? '') ?? '';
    const description = `${attributes.speciesName ?? ''} ${commonName} ${ASSET_TYPE_INFO[type].label}`;
    const text = textByDescription.get(description) ?? createSearchText(description);
    textByDescription.set(description, text);
    return text;
  }

  return assets.map((asset) => {
    const labelText = createSearchText(asset.label);
    // The copy without leading zeros lets "41" match "T-0041".
    return labelText + labelText.replace(/ 0+/g, ' ') + getDescriptionText(asset);
  });
}

/**
 * Returns a function that filters `assets`, preserving their order. The query matches word starts
 * in the label, type and species, and in the common name that `speciesList` gives the species.
 */
export function createAssetSearch<Item extends SearchableAsset>(
  assets: readonly Item[],
  speciesList: readonly Species[] = [],
): (filter: AssetFilter) => Item[] {
  let searchTexts: string[] | undefined;

  return function searchAssets({ query, type, condition, risk }) {
    const terms = splitWords(query).map((word) => ` ${word}`);
    // Built on the first query, so that opening a list does not pay for it.
    if (terms.length > 0) searchTexts ??= createSearchTexts(assets, speciesList);
    return assets.filter(
      (asset, index) =>
        (!type || asset.type === type) &&
        (!condition || asset.attributes.condition === condition) &&
        (!risk || asset.attributes.risk === risk) &&
        terms.every((term) => searchTexts?.[index]?.includes(term)),
    );
  };
}

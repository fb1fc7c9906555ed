import { placementSchema, type AttributeKey, type Placement } from '../entities';
import type { AssetFields } from './assetFormValues';

type AssetContent = AssetFields & Placement;

/** Attributes that describe one fact, and so must come from the same version. */
const LINKED_KEYS: string[][] = [
  ['speciesName', 'speciesRefId'],
  ['dbhCm', 'stemsCm'],
] satisfies AttributeKey[][];

function getAttribute({ attributes }: { attributes: Record<string, unknown> }, key: string) {
  return attributes[key] ?? null;
}

/**
 * Applies the changes from `opened` to `edited` on top of `current`, so that a form or draft does
 * not revert what a colleague changed while it was open.
 */
export function mergeAssetEdit(
  opened: AssetContent,
  edited: AssetContent,
  current: AssetContent,
): AssetContent {
  function selectVersion(getValue: (asset: AssetContent) => unknown): AssetContent {
    const isEdited = JSON.stringify(getValue(edited)) !== JSON.stringify(getValue(opened));
    return isEdited ? edited : current;
  }

  function selectAttributeVersion(keys: string[]): AssetContent {
    return selectVersion((asset) => [asset.type, keys.map((key) => getAttribute(asset, key))]);
  }

  function mergeAttributes(): Pick<AssetFields, 'type' | 'attributes'> {
    const keys = Object.keys({ ...current.attributes, ...edited.attributes });
    // The attributes of two types cannot be mixed.
    if (edited.type !== current.type) return selectAttributeVersion(keys);
    const entries = keys.map((key) => {
      const linkedKeys = LINKED_KEYS.find((group) => group.includes(key)) ?? [key];
      return [key, getAttribute(selectAttributeVersion(linkedKeys), key)];
    });
    return { type: edited.type, attributes: Object.fromEntries(entries) };
  }

  const { type, attributes } = mergeAttributes();
  return {
    ...placementSchema.parse(selectVersion((asset) => placementSchema.parse(asset))),
    label: selectVersion((asset) => asset.label).label,
    notes: selectVersion((asset) => asset.notes).notes,
    type,
    attributes,
  };
}

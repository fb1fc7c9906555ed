import {
  ASSET_ATTRIBUTES,
  ASSET_TYPES,
  CONDITION_TONES,
  formatArea,
  formatAttribute,
  formatSize,
  getAssetName,
  getAssetSummary,
  LANDSCAPE_TYPE_LABELS,
  RISK_TONES,
  type Area,
  type Asset,
  type Tone,
  type UnitSystem,
} from '@swardline/core';
import { StatusPill } from '../components/StatusPill';
import type { SortableColumn } from '../components/VirtualTable';
import { AreaSwatch } from './AreaSwatch';
import { AssetPin } from './AssetPin';

/** `tones` lists the ratings from best to worst, which is also their sort order. */
function createRatingColumn(
  key: 'condition' | 'risk',
  tones: Record<string, Tone>,
): SortableColumn<Asset> {
  const definition = ASSET_ATTRIBUTES.tree.find((attribute) => attribute.key === key);
  if (!definition) throw new Error(`Trees have no attribute with key "${key}"`);
  const ratings = Object.keys(tones);
  return {
    header: definition.label,
    width: '5.75rem',
    isSecondary: key === 'risk',
    getSortValue: ({ attributes }) => attributes[key] && ratings.indexOf(attributes[key]),
    renderCell({ attributes }) {
      const label = formatAttribute(definition, attributes, 'metric');
      const tone = tones[attributes[key] ?? ''];
      return label && tone && <StatusPill label={label} tone={tone} />;
    },
  };
}

export function createAssetColumns(unitSystem: UnitSystem): SortableColumn<Asset>[] {
  return [
    {
      header: 'Asset',
      width: '7.75rem',
      getSortValue: (asset) => `${ASSET_TYPES.indexOf(asset.type)} ${asset.label}`,
      renderCell: (asset) => (
        <>
          <AssetPin type={asset.type} size={24} />
          <span title={asset.label}>{getAssetName(asset)}</span>
        </>
      ),
    },
    {
      header: 'Species or type',
      getSortValue: getAssetSummary,
      renderCell: (asset) => <p>{getAssetSummary(asset)}</p>,
    },
    {
      header: 'DBH',
      width: '4.75rem',
      isNumeric: true,
      isSecondary: true,
      getSortValue: ({ attributes }) => attributes.dbhCm,
      renderCell: ({ attributes }) =>
        attributes.dbhCm && formatSize(attributes.dbhCm, 'cm', unitSystem),
    },
    createRatingColumn('condition', CONDITION_TONES),
    createRatingColumn('risk', RISK_TONES),
  ];
}

export function createAreaColumns(unitSystem: UnitSystem): SortableColumn<Area>[] {
  const getTypeLabel = (area: Area) => LANDSCAPE_TYPE_LABELS[area.landscapeType];
  return [
    {
      header: 'Name',
      getSortValue: (area) => area.name,
      renderCell: (area) => (
        <>
          <AreaSwatch colorHex={area.colorHex} size={24} />
          <span title={area.name}>{area.name || 'Area'}</span>
        </>
      ),
    },
    { header: 'Type', width: '6rem', getSortValue: getTypeLabel, renderCell: getTypeLabel },
    {
      header: 'Area',
      width: '7.5rem',
      isNumeric: true,
      getSortValue: (area) => area.areaM2,
      renderCell: (area) => formatArea(area.areaM2, unitSystem),
    },
  ];
}

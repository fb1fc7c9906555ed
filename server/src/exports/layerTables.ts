import {
  ASSET_TYPE_INFO,
  ASSET_TYPES,
  getAreaUncertaintyM2,
  LANDSCAPE_TYPE_LABELS,
  M2_PER_ACRE,
  M2_PER_SQUARE_FOOT,
  type Area,
  type Asset,
  type AssetType,
} from '@swardline/core';
import { createLengthColumns, getAttributeColumns } from './attributeColumns';
import type { LayerColumn, LayerTable } from './columns';
import type { ProjectData } from './projectData';
import { getRecordColumns } from './recordColumns';

/** About 1 mm. */
const COORDINATE_DECIMAL_COUNT = 8;

const OTHER_ASSET_TYPES = ASSET_TYPES.filter((type) => type !== 'tree');

const ASSET_TYPE_COLUMN: LayerColumn<Asset> = {
  exportName: 'TYPE',
  label: 'Type',
  type: 'text',
  getValue: (asset) => ASSET_TYPE_INFO[asset.type].label,
};

const PLACEMENT_COLUMNS: LayerColumn<Asset>[] = [
  {
    exportName: 'LAT_DEG',
    label: 'Latitude',
    type: 'number',
    decimalCount: COORDINATE_DECIMAL_COUNT,
    getValue: (asset) => asset.lat,
  },
  {
    exportName: 'LNG_DEG',
    label: 'Longitude',
    type: 'number',
    decimalCount: COORDINATE_DECIMAL_COUNT,
    getValue: (asset) => asset.lng,
  },
  {
    exportName: 'METHOD',
    label: 'Placed by',
    type: 'text',
    getValue: (asset) => asset.placeMethod,
  },
  {
    exportName: 'ACCURACY_M',
    label: 'Position accuracy (m)',
    type: 'number',
    decimalCount: 1,
    getValue: (asset) => asset.accuracyM,
  },
];

const AREA_COLUMNS: LayerColumn<Area>[] = [
  { exportName: 'NAME', label: 'Name', type: 'text', getValue: (area) => area.name },
  {
    exportName: 'LANDSCAPE',
    label: 'Landscape type',
    type: 'text',
    getValue: (area) => LANDSCAPE_TYPE_LABELS[area.landscapeType],
  },
  {
    exportName: 'AREA_M2',
    label: 'Area (m²)',
    type: 'number',
    decimalCount: 2,
    getValue: (area) => area.areaM2,
  },
  {
    exportName: 'AREA_FT2',
    label: 'Area (ft²)',
    type: 'number',
    decimalCount: 1,
    getValue: (area) => area.areaM2 / M2_PER_SQUARE_FOOT,
  },
  {
    exportName: 'AREA_ACRES',
    label: 'Area (acres)',
    type: 'number',
    decimalCount: 4,
    getValue: (area) => area.areaM2 / M2_PER_ACRE,
  },
  ...createLengthColumns(
    { exportName: 'PERIM_M', label: 'Perimeter', unit: 'm' },
    (area: Area) => area.perimeterM,
  ),
  { exportName: 'METHOD', label: 'Measured by', type: 'text', getValue: (area) => area.method },
  {
    exportName: 'ERROR_M2',
    label: 'Rough GPS error (± m²)',
    type: 'number',
    getValue: getAreaUncertaintyM2,
  },
  { exportName: 'COLOR', label: 'Colour', type: 'text', getValue: (area) => area.colorHex },
];

function getAssetColumns(types: readonly AssetType[]): LayerColumn<Asset>[] {
  return [
    { exportName: 'LABEL', label: 'Label', type: 'text', getValue: (asset) => asset.label },
    ...(types.length > 1 ? [ASSET_TYPE_COLUMN] : []),
    ...getAttributeColumns(types),
    { exportName: 'NOTES', label: 'Notes', type: 'text', getValue: (asset) => asset.notes },
    ...PLACEMENT_COLUMNS,
  ];
}

export function getTreeTable(data: ProjectData): LayerTable<Asset> {
  return { rows: data.trees, columns: [...getAssetColumns(['tree']), ...getRecordColumns(data)] };
}

export function getOtherAssetTable(data: ProjectData): LayerTable<Asset> {
  return {
    rows: data.otherAssets,
    columns: [...getAssetColumns(OTHER_ASSET_TYPES), ...getRecordColumns(data)],
  };
}

export function getAreaTable(data: ProjectData): LayerTable<Area> {
  return { rows: data.areas, columns: [...AREA_COLUMNS, ...getRecordColumns(data)] };
}

import type { AssetType } from './assetType';

interface BaseDefinition {
  key: string;
  label: string;
  /** Shapefile field name: at most 10 characters, and fixed once released. */
  exportName: string;
}

export interface ChoiceOption {
  value: string;
  label: string;
}

export type AttributeDefinition = BaseDefinition &
  (
    | { kind: 'text' | 'date' | 'speciesName' | 'speciesRef' | 'stems' }
    | { kind: 'integer'; max: number }
    | { kind: 'choice'; options: readonly ChoiceOption[] }
    /** Stored in `unit`. A value above `plausibleMax` needs confirmation; above `max` it is invalid. */
    | { kind: 'length'; unit: 'cm' | 'm'; plausibleMax: number; max: number }
  );

export const TRUNK_DIAMETER = {
  key: 'dbhCm',
  label: 'Trunk diameter',
  exportName: 'DBH_CM',
  kind: 'length',
  unit: 'cm',
  plausibleMax: 250,
  max: 1500,
} as const;

export const CONDITION = {
  key: 'condition',
  label: 'Condition',
  exportName: 'CONDITION',
  kind: 'choice',
  options: [
    { value: 'good', label: 'Good' },
    { value: 'fair', label: 'Fair' },
    { value: 'poor', label: 'Poor' },
    { value: 'dead', label: 'Dead' },
  ],
} as const;

export const RISK = {
  key: 'risk',
  label: 'Risk',
  exportName: 'RISK',
  kind: 'choice',
  options: [
    { value: 'low', label: 'Low' },
    { value: 'moderate', label: 'Moderate' },
    { value: 'high', label: 'High' },
  ],
} as const;

const RECOMMENDED_WORK = {
  key: 'recommendedWork',
  label: 'Recommended work',
  exportName: 'WORK',
  kind: 'choice',
  options: [
    { value: 'prune', label: 'Prune' },
    { value: 'remove', label: 'Remove' },
    { value: 'stake', label: 'Stake' },
    { value: 'treat', label: 'Treat' },
    { value: 'inspect', label: 'Inspect' },
  ],
} as const;

const IRRIGATION_METHOD = {
  key: 'irrigationMethod',
  label: 'Irrigation',
  exportName: 'IRRIGATION',
  kind: 'choice',
  options: [
    { value: 'drip', label: 'Drip' },
    { value: 'spray', label: 'Spray' },
    { value: 'rotor', label: 'Rotor' },
    { value: 'bubbler', label: 'Bubbler' },
  ],
} as const;

const SERVICE_STATE = {
  key: 'serviceState',
  label: 'State',
  exportName: 'STATE',
  kind: 'choice',
  options: [
    { value: 'in_service', label: 'In service' },
    { value: 'needs_repair', label: 'Needs repair' },
    { value: 'out_of_service', label: 'Out of service' },
  ],
} as const;

const MODEL = { key: 'model', label: 'Make and model', exportName: 'MODEL', kind: 'text' } as const;
const SERIAL_NUMBER = {
  key: 'serialNumber',
  label: 'Serial number',
  exportName: 'SERIAL_NO',
  kind: 'text',
} as const;
const PIPE_SIZE = {
  key: 'sizeCm',
  label: 'Size',
  exportName: 'SIZE_CM',
  kind: 'length',
  unit: 'cm',
  plausibleMax: 31,
  max: 300,
} as const;

/** The source for attribute validation, the phone and office forms, and the export columns. */
export const ASSET_ATTRIBUTES = {
  tree: [
    { key: 'speciesName', label: 'Species', exportName: 'SPECIES', kind: 'speciesName' },
    { key: 'speciesRefId', label: 'Species ID', exportName: 'SPECIES_ID', kind: 'speciesRef' },
    TRUNK_DIAMETER,
    { key: 'stemsCm', label: 'Stem diameters', exportName: 'STEMS_CM', kind: 'stems' },
    {
      key: 'heightM',
      label: 'Height',
      exportName: 'HEIGHT_M',
      kind: 'length',
      unit: 'm',
      plausibleMax: 60,
      max: 150,
    },
    {
      key: 'canopyM',
      label: 'Canopy spread',
      exportName: 'CANOPY_M',
      kind: 'length',
      unit: 'm',
      plausibleMax: 40,
      max: 200,
    },
    CONDITION,
    RISK,
    RECOMMENDED_WORK,
  ],
  shrub_bed: [
    { key: 'plants', label: 'Main plants', exportName: 'PLANTS', kind: 'text' },
    IRRIGATION_METHOD,
    CONDITION,
  ],
  irrigation_controller: [
    MODEL,
    { key: 'stationCount', label: 'Stations', exportName: 'STATIONS', kind: 'integer', max: 999 },
    SERVICE_STATE,
  ],
  valve: [
    PIPE_SIZE,
    { key: 'station', label: 'Controller and station', exportName: 'STATION', kind: 'text' },
    IRRIGATION_METHOD,
    SERVICE_STATE,
  ],
  backflow_device: [
    SERIAL_NUMBER,
    PIPE_SIZE,
    { key: 'lastTestDate', label: 'Last test date', exportName: 'TEST_DATE', kind: 'date' },
    SERVICE_STATE,
  ],
  meter: [SERIAL_NUMBER, PIPE_SIZE, SERVICE_STATE],
  light: [
    MODEL,
    { key: 'powerW', label: 'Watts', exportName: 'POWER_W', kind: 'integer', max: 9999 },
    SERVICE_STATE,
  ],
  bench: [
    { key: 'material', label: 'Material', exportName: 'MATERIAL', kind: 'text' },
    SERVICE_STATE,
  ],
  other: [
    { key: 'description', label: 'Description', exportName: 'DESCRIPTN', kind: 'text' },
    SERVICE_STATE,
  ],
} as const satisfies Record<AssetType, readonly AttributeDefinition[]>;

/** An entry of ASSET_ATTRIBUTES, with its literal `key` and `options` types. */
export type AssetAttribute = (typeof ASSET_ATTRIBUTES)[AssetType][number];
export type AttributeKey = AssetAttribute['key'];

interface ValueByKind {
  text: string;
  date: string;
  speciesName: string;
  speciesRef: string;
  choice: string;
  stems: number[];
  integer: number;
  length: number;
}

type AttributeValue<Attribute extends AssetAttribute> = Attribute extends {
  options: readonly ChoiceOption[];
}
  ? Attribute['options'][number]['value']
  : ValueByKind[Attribute['kind']];

/** Keys of the asset's own type are present, and null when unrecorded. Other keys are absent. */
export type AssetAttributes = {
  [Attribute in AssetAttribute as Attribute['key']]?: AttributeValue<Attribute> | null;
};

export function getAttributeDefinitions(type: AssetType): readonly AssetAttribute[] {
  return ASSET_ATTRIBUTES[type];
}

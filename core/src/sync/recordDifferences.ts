import { getAttributeRows } from '../assets';
import {
  ASSET_TYPE_INFO,
  LANDSCAPE_TYPE_LABELS,
  type RecordByKind,
  type RecordKind,
} from '../entities';
import { areaColors } from '../theme';
import {
  formatArea,
  formatCalendarDate,
  formatDateTime,
  formatLength,
  formatNumber,
  type UnitSystem,
} from '../units';
import { formatDialValue, formatMonth, formatVolume, METER_UNIT_LABELS } from '../water';

const EMPTY_VALUE_TEXT = 'Not set';

export interface RecordDifference {
  label: string;
  loserValue: string;
  winnerValue: string;
}

/** Formatted values by field label. */
type FormattedFields = Record<string, string | null>;

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function formatColor(colorHex: string): string {
  const upperCaseHex = colorHex.toUpperCase();
  return Object.entries(areaColors).find(([, hex]) => hex === upperCaseHex)?.[0] ?? upperCaseHex;
}

const FIELD_FORMATTERS: {
  [Kind in RecordKind]: (record: RecordByKind[Kind], unitSystem: UnitSystem) => FormattedFields;
} = {
  asset: (asset, unitSystem) => ({
    Type: ASSET_TYPE_INFO[asset.type].label,
    Label: asset.label,
    Position: `${asset.lat.toFixed(6)}, ${asset.lng.toFixed(6)}`,
    ...Object.fromEntries(
      getAttributeRows(asset, unitSystem).map(({ label, text }) => [label, text]),
    ),
    Notes: asset.notes,
  }),
  area: (area, unitSystem) => ({
    Name: area.name,
    'Landscape type': LANDSCAPE_TYPE_LABELS[area.landscapeType],
    Colour: formatColor(area.colorHex),
    Vertices: formatNumber(area.vertices.length),
    Area: formatArea(area.areaM2, unitSystem),
    Perimeter: formatLength(area.perimeterM, 'm', unitSystem, 1),
  }),
  meter: (meter) => ({
    Label: meter.label,
    'Map asset ID': meter.assetId,
    Unit: METER_UNIT_LABELS[meter.unit],
    Multiplier: formatNumber(meter.multiplier, 6),
    ...Object.fromEntries(
      meter.budgets.map(({ month, volume }) => [
        `Budget for ${formatMonth(month)}`,
        formatVolume(volume, meter.unit),
      ]),
    ),
  }),
  reading: (reading) => ({
    Reading: formatDialValue(reading.value),
    'Read at': formatDateTime(new Date(reading.readAt)),
    'New baseline': formatBoolean(reading.baseline),
    'Carried over': reading.carryOver === null ? null : formatDialValue(reading.carryOver),
    'Dial photo ID': reading.photoId,
  }),
  maintenance: (event) => ({
    Date: formatCalendarDate(event.date),
    Action: event.action,
    By: event.by,
    Notes: event.notes,
  }),
  photo: () => ({}),
};

function formatFields<Kind extends RecordKind>(
  kind: Kind,
  record: RecordByKind[Kind],
  unitSystem: UnitSystem,
): FormattedFields {
  return { Deleted: formatBoolean(record.deleted), ...FIELD_FORMATTERS[kind](record, unitSystem) };
}

/** Returns the user-visible fields in which two versions of one record differ. */
export function getRecordDifferences<Kind extends RecordKind>(
  { kind, loser, winner }: { kind: Kind; loser: RecordByKind[Kind]; winner: RecordByKind[Kind] },
  unitSystem: UnitSystem,
): RecordDifference[] {
  const loserFields = formatFields(kind, loser, unitSystem);
  const winnerFields = formatFields(kind, winner, unitSystem);
  return Object.keys({ ...loserFields, ...winnerFields })
    .map((label) => ({
      label,
      loserValue: loserFields[label] || EMPTY_VALUE_TEXT,
      winnerValue: winnerFields[label] || EMPTY_VALUE_TEXT,
    }))
    .filter(({ loserValue, winnerValue }) => loserValue !== winnerValue);
}

import {
  convertToDisplayLength,
  formatAttribute,
  formatNumberInput,
  getAttributeDefinitions,
  getLengthSymbol,
  UNIT_SYSTEMS,
  type Asset,
  type AssetAttribute,
  type AssetAttributes,
  type AssetType,
  type StoredLengthUnit,
} from '@swardline/core';
import type { LayerColumn } from './columns';

const LENGTH_DECIMAL_COUNT = 2;

interface LengthDefinition {
  label: string;
  /** Ends with the symbol of `unit`, as in "DBH_CM". */
  exportName: string;
  unit: StoredLengthUnit;
}

/** Returns a metric and an imperial column, such as DBH_CM and DBH_IN. */
export function createLengthColumns<Row>(
  { label, exportName, unit }: LengthDefinition,
  getLength: (row: Row) => number | null,
): LayerColumn<Row>[] {
  return UNIT_SYSTEMS.map((unitSystem) => {
    const symbol = getLengthSymbol(unit, unitSystem);
    return {
      exportName: exportName.slice(0, -unit.length) + symbol.toUpperCase(),
      label: `${label} (${symbol})`,
      type: 'number',
      decimalCount: LENGTH_DECIMAL_COUNT,
      getValue(row) {
        const length = getLength(row);
        return length === null ? null : convertToDisplayLength(length, unit, unitSystem);
      },
    };
  });
}

function createColumns(definition: AssetAttribute): LayerColumn<AssetAttributes>[] {
  const { exportName, label } = definition;
  switch (definition.kind) {
    case 'length':
      return createLengthColumns(definition, (values) => values[definition.key] ?? null);
    case 'integer':
      return [
        { exportName, label, type: 'number', getValue: (values) => values[definition.key] ?? null },
      ];
    case 'date':
      return [
        { exportName, label, type: 'date', getValue: (values) => values[definition.key] ?? null },
      ];
    case 'stems':
      return [
        {
          exportName,
          label: `${label} (cm)`,
          type: 'text',
          getValue: (values) =>
            values[definition.key]?.map((sizeCm) => formatNumberInput(sizeCm)).join('; ') ?? null,
        },
      ];
    default:
      return [
        {
          exportName,
          label,
          type: 'text',
          getValue: (values) => formatAttribute(definition, values, 'metric'),
        },
      ];
  }
}

/** Returns the columns of every attribute of `types`. An attribute that types share occurs once. */
export function getAttributeColumns(types: readonly AssetType[]): LayerColumn<Asset>[] {
  const definitions = [...new Set(types.flatMap(getAttributeDefinitions))];
  return definitions.flatMap((definition) =>
    createColumns(definition).map((column) => ({
      ...column,
      // The schema does not validate a key that belongs to another asset type.
      getValue: (asset: Asset) =>
        getAttributeDefinitions(asset.type).includes(definition)
          ? column.getValue(asset.attributes)
          : null,
    })),
  );
}

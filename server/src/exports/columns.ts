/** Null and the empty string both export as a blank. */
export type CellValue = string | number | null;

export interface Column<Row> {
  /** The spreadsheet header, and the field's description in a Shapefile's README. */
  label: string;
  /** A `date` value is "YYYY-MM-DD". A `dateTime` value is "YYYY-MM-DD HH:mm". */
  type: 'text' | 'number' | 'date' | 'dateTime';
  /** The precision of a `number` column. Defaults to 0. */
  decimalCount?: number;
  getValue: (row: Row) => CellValue;
}

/** A column that both formats contain. */
export interface LayerColumn<Row> extends Column<Row> {
  /** The Shapefile field name: at most 10 characters, and fixed once released. */
  exportName: string;
}

export interface Table<Row> {
  rows: readonly Row[];
  columns: readonly Column<Row>[];
}

export interface LayerTable<Row> extends Table<Row> {
  columns: readonly LayerColumn<Row>[];
}

export function formatCell<Row>(column: Column<Row>, row: Row): string {
  const value = column.getValue(row) ?? '';
  return typeof value === 'number' ? value.toFixed(column.decimalCount) : value;
}

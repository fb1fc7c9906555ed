import { formatCell, type LayerColumn, type LayerTable } from '../columns';
import { splitIntoChunks, type FileChunks } from '../createZip';

export const MAX_FIELD_BYTES = 254;

const DBASE_III_VERSION = 0x03;
const HEADER_BYTES = 32;
const DESCRIPTOR_BYTES = 32;
const HEADER_TERMINATOR = Buffer.of(0x0d);
const FILE_TERMINATOR = Buffer.of(0x1a);
const DELETION_FLAG_BYTES = 1;

/** dBASE III has no date-time type. */
const FIELD_TYPE_CODES = { text: 'C', dateTime: 'C', date: 'D', number: 'N' } as const;

/** Leaves room to edit a short or blank value in a GIS. */
const MIN_TEXT_BYTES = 20;
const NUMBER_BYTES = 18;

interface Field<Row> {
  column: LayerColumn<Row>;
  widthBytes: number;
}

function getFieldBytes<Row>(column: LayerColumn<Row>, rows: readonly Row[]): number {
  switch (column.type) {
    case 'date':
      return 'YYYYMMDD'.length;
    case 'dateTime':
      return 'YYYY-MM-DD HH:mm'.length;
    case 'number':
      return NUMBER_BYTES;
    case 'text': {
      const textBytes = rows.reduce(
        (max, row) => Math.max(max, Buffer.byteLength(formatCell(column, row))),
        MIN_TEXT_BYTES,
      );
      return Math.min(textBytes, MAX_FIELD_BYTES);
    }
  }
}

function encodeHeader(
  fieldCount: number,
  rowCount: number,
  recordBytes: number,
  date: Date,
): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.set([
    DBASE_III_VERSION,
    date.getUTCFullYear() - 1900,
    date.getUTCMonth() + 1,
    date.getUTCDate(),
  ]);
  header.writeUInt32LE(rowCount, 4);
  header.writeUInt16LE(HEADER_BYTES + fieldCount * DESCRIPTOR_BYTES + HEADER_TERMINATOR.length, 8);
  header.writeUInt16LE(recordBytes, 10);
  return header;
}

function encodeDescriptor<Row>({ column, widthBytes }: Field<Row>): Buffer {
  const descriptor = Buffer.alloc(DESCRIPTOR_BYTES);
  descriptor.write(column.exportName, 0);
  descriptor.write(FIELD_TYPE_CODES[column.type], 11);
  descriptor.writeUInt8(widthBytes, 16);
  descriptor.writeUInt8(column.decimalCount ?? 0, 17);
  return descriptor;
}

function writeField<Row>(records: Buffer, offset: number, field: Field<Row>, row: Row): void {
  const { column, widthBytes } = field;
  const cellText = formatCell(column, row);
  if (cellText === '') return;
  const text = column.type === 'date' ? cellText.replaceAll('-', '') : cellText;
  const paddingBytes = column.type === 'number' ? Math.max(0, widthBytes - text.length) : 0;
  // Buffer.write truncates at a UTF-8 character boundary.
  records.write(text, offset + paddingBytes, widthBytes - paddingBytes);
}

/** Readers treat a field of spaces as null, and a deletion flag of one space as not deleted. */
function encodeRecords<Row>(
  fields: Field<Row>[],
  rows: readonly Row[],
  recordBytes: number,
): Buffer {
  const records = Buffer.alloc(rows.length * recordBytes, ' ');
  let offset = 0;
  for (const row of rows) {
    offset += DELETION_FLAG_BYTES;
    for (const field of fields) {
      writeField(records, offset, field, row);
      offset += field.widthBytes;
    }
  }
  return records;
}

function* encodeFile<Row>(
  fields: Field<Row>[],
  rows: readonly Row[],
  exportedAt: Date,
): FileChunks {
  const recordBytes = fields.reduce(
    (bytes, field) => bytes + field.widthBytes,
    DELETION_FLAG_BYTES,
  );
  yield encodeHeader(fields.length, rows.length, recordBytes, exportedAt);
  yield Buffer.concat([...fields.map(encodeDescriptor), HEADER_TERMINATOR]);
  for (const chunkRows of splitIntoChunks(rows)) {
    yield encodeRecords(fields, chunkRows, recordBytes);
  }
  yield FILE_TERMINATOR;
}

function findTruncatedValues<Row>(fields: Field<Row>[], rows: readonly Row[]) {
  return fields
    .filter((field) => field.widthBytes === MAX_FIELD_BYTES)
    .flatMap(({ column }) =>
      rows
        .filter((row) => Buffer.byteLength(formatCell(column, row)) > MAX_FIELD_BYTES)
        .map((row) => ({ exportName: column.exportName, row })),
    );
}

/** Encodes the attribute table of a layer as a dBASE III file with UTF-8 text. */
export function encodeDbf<Row>({ rows, columns }: LayerTable<Row>, exportedAt: Date) {
  const fields = columns.map((column) => ({ column, widthBytes: getFieldBytes(column, rows) }));
  return {
    dbf: encodeFile(fields, rows, exportedAt),
    truncatedValues: findTruncatedValues(fields, rows),
  };
}

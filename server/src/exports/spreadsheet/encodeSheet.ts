import { formatCell, type Column, type Table } from '../columns';
import { splitIntoChunks, type FileChunks } from '../createZip';
import { SPREADSHEET_NAMESPACE, STYLE_INDEXES, XML_DECLARATION } from './workbookFiles';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const SERIAL_DATE_EPOCH_MS = Date.parse('1899-12-30');
const MS_PER_DAY = 86_400_000;

const WIDTH_SAMPLE_ROW_COUNT = 200;
const MAX_COLUMN_WIDTH_CHARS = 50;
/** Leaves room for the header's filter button. */
const COLUMN_PADDING_CHARS = 4;

const INVALID_XML_CHARACTERS = /[\0-\x08\v\f\x0E-\x1F\uFFFE\uFFFF]/g;
/** Excel decodes "_x0041_" as "A" unless its first underscore is itself encoded. */
const ENCODED_CHARACTER_START = /_(?=x[\da-fA-F]{4}_)/g;

interface Cell {
  style: keyof typeof STYLE_INDEXES;
  text: string;
}

/** Converts the indexes 0, 25 and 26 to "A", "Z" and "AA". */
function getColumnName(columnIndex: number): string {
  const cycleCount = Math.floor(columnIndex / COLUMN_LETTERS.length);
  const prefix = cycleCount > 0 ? getColumnName(cycleCount - 1) : '';
  return prefix + COLUMN_LETTERS.charAt(columnIndex % COLUMN_LETTERS.length);
}

export function getTableRange<Row>({ rows, columns }: Table<Row>): string {
  return `A1:${getColumnName(columns.length - 1)}${rows.length + 1}`;
}

function escapeText(text: string): string {
  return text
    .replace(INVALID_XML_CHARACTERS, '')
    .replace(ENCODED_CHARACTER_START, '_x005F_')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A serial date has no time zone, so the wall-clock `text` is parsed as UTC. */
function convertToSerialDate(text: string): number {
  const [date, time = '00:00'] = text.split(' ');
  return (Date.parse(`${date}T${time}Z`) - SERIAL_DATE_EPOCH_MS) / MS_PER_DAY;
}

function encodeCell({ style, text }: Cell, address: string): string {
  if (text === '') return '';
  const attributes = `r="${address}" s="${STYLE_INDEXES[style]}"`;
  if (style === 'text' || style === 'header') {
    return `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${escapeText(text)}</t></is></c>`;
  }
  return `<c ${attributes}><v>${style === 'number' ? text : convertToSerialDate(text)}</v></c>`;
}

function encodeRow(cells: Cell[], rowNumber: number): string {
  const elements = cells.map((cell, index) => encodeCell(cell, getColumnName(index) + rowNumber));
  return `<row r="${rowNumber}">${elements.join('')}</row>`;
}

function getColumnWidth<Row>(column: Column<Row>, rows: readonly Row[]): number {
  const textLengths = rows
    .slice(0, WIDTH_SAMPLE_ROW_COUNT)
    .map((row) => formatCell(column, row).length);
  const widthChars = Math.max(column.label.length, ...textLengths) + COLUMN_PADDING_CHARS;
  return Math.min(widthChars, MAX_COLUMN_WIDTH_CHARS);
}

/** Encodes `table` as a worksheet with a frozen header row and filter buttons. */
export function* encodeSheet<Row>(table: Table<Row>): FileChunks {
  const { rows, columns } = table;
  const columnElements = columns.map(
    (column, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${getColumnWidth(column, rows)}" customWidth="1"/>`,
  );
  yield `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <dimension ref="${getTableRange(table)}"/>
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${columnElements.join('')}</cols>
    <sheetData>`;

  const getCells = (row: Row) =>
    columns.map((column) => ({ style: column.type, text: formatCell(column, row) }));
  let rowNumber = 1;
  yield encodeRow(
    columns.map(({ label }) => ({ style: 'header', text: label })),
    rowNumber,
  );
  for (const chunkRows of splitIntoChunks(rows)) {
    yield chunkRows.map((row) => encodeRow(getCells(row), ++rowNumber)).join('');
  }
  yield `</sheetData><autoFilter ref="${getTableRange(table)}"/></worksheet>`;
}

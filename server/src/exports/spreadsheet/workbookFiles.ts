import type { FileChunks } from '../createZip';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Indexes into the `cellXfs` element of STYLES_XML. Number format 49 is Text. */
export const STYLE_INDEXES = { number: 0, text: 1, date: 2, dateTime: 3, header: 4 } as const;

const STYLES_XML = `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
  <numFmts count="2">
    <numFmt numFmtId="164" formatCode="yyyy-mm-dd"/>
    <numFmt numFmtId="165" formatCode="yyyy-mm-dd hh:mm"/>
  </numFmts>
  <fonts count="2">
    <font><sz val="11"/><name val="Calibri"/></font>
    <font><b/><sz val="11"/><name val="Calibri"/></font>
  </fonts>
  <fills count="2">
    <fill><patternFill patternType="none"/></fill>
    <fill><patternFill patternType="gray125"/></fill>
  </fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="5">
    <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
    <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

export interface Sheet {
  name: string;
  /** The header and all rows, as in "A1:C9". */
  range: string;
  chunks: FileChunks;
}

interface Part {
  type: 'officeDocument' | 'worksheet' | 'styles';
  path: string;
}

function createRelationshipsXml(parts: Part[]): string {
  const elements = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${elements.join('')}</Relationships>`;
}

function createContentTypesXml(parts: Part[]): string {
  const elements = parts.map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
    ${elements.join('')}
  </Types>`;
}

function createWorkbookXml(sheets: Sheet[]): string {
  const sheetElements = sheets.map(
    ({ name }, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const filterElements = sheets.map(({ name, range }, index) => {
    const absoluteRange = range.replace(/[A-Z]+|\d+/g, (coordinate) => `$${coordinate}`);
    return `<definedName name="_xlnm._FilterDatabase" localSheetId="${index}" hidden="1">'${name}'!${absoluteRange}</definedName>`;
  });
  return `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <bookViews><workbookView/></bookViews>
    <sheets>${sheetElements.join('')}</sheets>
    <definedNames>${filterElements.join('')}</definedNames>
  </workbook>`;
}

/** Returns the files of an Office Open XML workbook, keyed by their path in its zip. */
export function createWorkbookFiles(sheets: Sheet[]): Record<string, FileChunks> {
  const parts = [
    ...sheets.map(({ chunks }, index) => ({
      type: 'worksheet' as const,
      path: `worksheets/sheet${index + 1}.xml`,
      chunks,
    })),
    { type: 'styles' as const, path: 'styles.xml', chunks: [XML_DECLARATION, STYLES_XML] },
  ];
  return {
    '[Content_Types].xml': [XML_DECLARATION, createContentTypesXml(parts)],
    '_rels/.rels': [
      XML_DECLARATION,
      createRelationshipsXml([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    ],
    'xl/workbook.xml': [XML_DECLARATION, createWorkbookXml(sheets)],
    'xl/_rels/workbook.xml.rels': [XML_DECLARATION, createRelationshipsXml(parts)],
    ...Object.fromEntries(parts.map(({ path, chunks }) => [`xl/${path}`, chunks])),
  };
}

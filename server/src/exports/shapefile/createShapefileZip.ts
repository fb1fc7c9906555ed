import { getAssetName } from '@swardline/core';
import type { LayerTable } from '../columns';
import { createZip, type FileChunks } from '../createZip';
import { getAreaTable, getOtherAssetTable, getTreeTable } from '../layerTables';
import type { ProjectData } from '../projectData';
import { createTimeFormatter } from '../recordColumns';
import { encodeDbf, MAX_FIELD_BYTES } from './encodeDbf';
import { encodePoints, encodePolygons, type ShapeFiles } from './encodeShapes';

const WGS84_WKT =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

interface Layer {
  files: [fileName: string, chunks: FileChunks][];
  fieldLines: string[];
  truncationLines: string[];
}

function createLayer<Row extends { id: string }>(
  name: string,
  table: LayerTable<Row>,
  encodeShapes: (rows: readonly Row[]) => ShapeFiles,
  getRowName: (row: Row) => string,
  exportedAt: Date,
): Layer {
  const { dbf, truncatedValues } = encodeDbf(table, exportedAt);
  const { shp, shx } = encodeShapes(table.rows);
  const files = {
    shp: [shp],
    shx: [shx],
    dbf,
    prj: [WGS84_WKT],
    cpg: ['UTF-8'],
  };
  return {
    files: Object.entries(files).map(([extension, chunks]) => [`${name}.${extension}`, chunks]),
    fieldLines: [
      `Fields of ${name}.shp`,
      ...table.columns.map(({ exportName, label }) => `  ${exportName.padEnd(12)}${label}`),
      '',
    ],
    truncationLines: truncatedValues.map(
      ({ exportName, row }) => `  ${name}.shp: ${exportName} of ${getRowName(row)} (ID ${row.id})`,
    ),
  };
}

function createReadme({ project }: ProjectData, layers: Layer[], exportedAt: Date): string {
  const truncationLines = layers.flatMap((layer) => layer.truncationLines);
  const formatTime = createTimeFormatter(project.timeZone);
  const lines = [
    `${project.name}, ${project.customerName}`,
    `Exported from Swardline on ${formatTime(exportedAt)} (${project.timeZone})`,
    '',
    'Coordinates are WGS84 longitude and latitude. Text is UTF-8.',
    'A blank (null) value was not recorded. It never means zero.',
    '',
    ...layers.flatMap((layer) => layer.fieldLines),
    `Text cut to fit the limit of ${MAX_FIELD_BYTES} bytes (the spreadsheet export has it in full)`,
    ...(truncationLines.length > 0 ? truncationLines : ['  None']),
    '',
  ];
  return lines.join('\r\n');
}

export function createShapefileZip(data: ProjectData, exportedAt: Date): Promise<Buffer> {
  const layers = [
    createLayer('trees', getTreeTable(data), encodePoints, getAssetName, exportedAt),
    createLayer('other_assets', getOtherAssetTable(data), encodePoints, getAssetName, exportedAt),
    createLayer('areas', getAreaTable(data), encodePolygons, (area) => area.name, exportedAt),
  ];
  const files = Object.fromEntries(layers.flatMap((layer) => layer.files));
  return createZip({ 'README.txt': [createReadme(data, layers, exportedAt)], ...files });
}

import type { Table } from '../columns';
import { createZip } from '../createZip';
import { getMaintenanceTable, getReadingTable } from '../historyTables';
import { getAreaTable, getOtherAssetTable, getTreeTable } from '../layerTables';
import type { ProjectData } from '../projectData';
import { encodeSheet, getTableRange } from './encodeSheet';
import { createWorkbookFiles, type Sheet } from './workbookFiles';

function createSheet<Row>(name: string, table: Table<Row>): Sheet {
  return { name, range: getTableRange(table), chunks: encodeSheet(table) };
}

/** Sheets are generated in chunks: a library that builds them whole needs 300 MB for 50,000 rows. */
export function createSpreadsheet(data: ProjectData): Promise<Buffer> {
  const sheets = [
    createSheet('Trees', getTreeTable(data)),
    createSheet('Other assets', getOtherAssetTable(data)),
    createSheet('Areas', getAreaTable(data)),
    createSheet('Readings', getReadingTable(data)),
    createSheet('Maintenance', getMaintenanceTable(data)),
  ];
  return createZip(createWorkbookFiles(sheets));
}

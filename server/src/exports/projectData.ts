import type { Project, RecordByKind, RecordKind } from '@swardline/core';
import { sql } from 'kysely';
import { selectFirmUsers } from '../accounts/users';
import type { Database } from '../db/database';

const PAGE_ROW_COUNT = 2000;

type ExportedProject = Pick<Project, 'id' | 'firmId' | 'name' | 'customerName' | 'timeZone'>;

export type ProjectData = Awaited<ReturnType<typeof readProjectData>>;

/** Uses a cursor, so that only one page of JSON text is in memory at a time. */
async function readRecords<Kind extends RecordKind>(
  transaction: Database,
  projectId: string,
  kind: Kind,
) {
  const query = transaction
    .selectFrom('records')
    .select('recordJson')
    .where('projectId', '=', projectId)
    .where('kind', '=', kind)
    .where('deleted', '=', false);
  await sql`declare export_cursor no scroll cursor for ${query}`.execute(transaction);

  const fetchQuery = sql<{
    recordJson: string;
  }>`fetch ${sql.lit(PAGE_ROW_COUNT)} from export_cursor`;
  const records: RecordByKind[Kind][] = [];
  let page;
  do {
    page = await fetchQuery.execute(transaction);
    for (const { recordJson } of page.rows) records.push(JSON.parse(recordJson));
  } while (page.rows.length === PAGE_ROW_COUNT);

  await sql`close export_cursor`.execute(transaction);
  return records;
}

/** Reads the undeleted records of `project` from one snapshot. */
export function readProjectData(db: Database, project: ExportedProject) {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const users = await selectFirmUsers(transaction, project.firmId).execute();
      const assets = await readRecords(transaction, project.id, 'asset');
      const areas = await readRecords(transaction, project.id, 'area');
      const meters = await readRecords(transaction, project.id, 'meter');
      const { compare } = new Intl.Collator('en', { numeric: true });
      assets.sort((first, second) => compare(first.label, second.label));
      return {
        project,
        userNames: new Map<string | null, string>(users.map((user) => [user.id, user.displayName])),
        trees: assets.filter((asset) => asset.type === 'tree'),
        otherAssets: assets.filter((asset) => asset.type !== 'tree'),
        areas: areas.sort((first, second) => compare(first.name, second.name)),
        meters: meters.sort((first, second) => compare(first.label, second.label)),
        readings: await readRecords(transaction, project.id, 'reading'),
        maintenanceEvents: await readRecords(transaction, project.id, 'maintenance'),
      };
    });
}

import { getEditKey, type PastEdit, type ValidChange } from '@swardline/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export async function loadPastEdits(
  db: Database,
  changes: ValidChange[],
): Promise<Map<string, PastEdit>> {
  if (changes.length === 0) {
    return new Map();
  }
  const { rows } = await sql<PastEdit>`
    select record_id, edit_id, updated_at
    from unnest(
      ${changes.map(({ record }) => record.id)}::uuid[],
      ${changes.map(({ editId }) => editId)}::text[]
    ) as change (record_id, edit_id)
    join past_edits using (record_id, edit_id)
  `.execute(db);
  return new Map(rows.map((edit) => [getEditKey(edit.recordId, edit.editId), edit]));
}

/** A replaced edit that had already arrived keeps its first outcome. */
export async function savePastEdits(db: Database, edits: PastEdit[]): Promise<void> {
  if (edits.length > 0) {
    await db
      .insertInto('pastEdits')
      .values(edits)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

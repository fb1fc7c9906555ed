import type { RecordKind, SyncLogEntry, SyncRecord, TaggedRecord } from '@swardline/core';

/** The field in which each edit stores a unique number. A photo has no editable field. */
const MARKER_FIELDS = {
  asset: 'notes',
  area: 'name',
  meter: 'label',
  reading: 'value',
  maintenance: 'notes',
};

export interface Writer {
  userId: string;
  /** Unique for each pair of user and phone. */
  name: string;
}

interface EditInput {
  kind: RecordKind;
  record: SyncRecord;
  writer: Writer;
  /** The version that the edit began on. */
  openedVersion?: SyncRecord;
  /** The version that the phone held when the edit was saved. */
  localVersion?: SyncRecord;
}

interface Edit extends EditInput {
  key: string;
  /** True once the store has reported the edit as saved. */
  isSaved: boolean;
}

/** Identifies a version by its content, so the check does not depend on stamps or edit ids. */
function getVersionKey(kind: RecordKind, record: SyncRecord | undefined): string | undefined {
  return (
    record &&
    `${kind} ${record.id} #${record[MARKER_FIELDS[kind]] ?? 0} deleted=${record.deleted ?? false}`
  );
}

/** Records every attempted edit independently of the code under test, and checks the outcome. */
export class EditHistory {
  readonly edits: Edit[] = [];
  private markerCount = 0;

  /** Returns `record` with content that no other edit has. */
  markRecord(kind: RecordKind, record: object) {
    this.markerCount += 1;
    const marker = kind === 'reading' ? this.markerCount : String(this.markerCount);
    return { ...record, deleted: false, [MARKER_FIELDS[kind]]: marker };
  }

  async trackEdit(input: EditInput, save: () => Promise<unknown>): Promise<void> {
    const edit = { ...input, key: getVersionKey(input.kind, input.record), isSaved: false };
    this.edits.push(edit);
    await save();
    edit.isSaved = true;
  }

  /** Returns the saved edits that are not current, logged, or replaced by an edit that saw them. */
  findLostEdits(current: TaggedRecord[], log: SyncLogEntry[]): string[] {
    const keptKeys = new Set([
      ...current.map(({ kind, record }) => getVersionKey(kind, record)),
      ...log.map(({ kind, loser }) => getVersionKey(kind, loser)),
    ]);
    // Iteration also visits the keys added during it.
    for (const key of keptKeys) {
      for (const edit of this.getEdits(key)) {
        keptKeys.add(getVersionKey(edit.kind, edit.openedVersion));
        keptKeys.add(this.findReplacedOwnEdit(edit)?.key);
      }
    }
    return this.edits
      .filter(({ key, isSaved }) => isSaved && !keptKeys.has(key))
      .map(({ key }) => key);
  }

  /** Returns the log entries in which one version was made from the other, or that are repeats. */
  findFalseConflicts(log: SyncLogEntry[]): string[] {
    const pairs = log.map(({ kind, loser, winner }) => [
      getVersionKey(kind, loser),
      getVersionKey(kind, winner),
    ]);
    return pairs
      .filter(([loserKey, winnerKey]) => {
        const lossCount = pairs.filter(([key]) => key === loserKey).length;
        return (
          lossCount > this.getEdits(loserKey).length ||
          this.isDerivedFrom(winnerKey, loserKey) ||
          this.isDerivedFrom(loserKey, winnerKey)
        );
      })
      .map(([loserKey, winnerKey]) => `${loserKey} lost to ${winnerKey}`);
  }

  /** Returns the records that the server attributes to a user who did not create them. */
  findMisattributedRecords(current: TaggedRecord[]): TaggedRecord[] {
    return current.filter(({ record }) => {
      const firstEdit = this.edits.find((edit) => edit.record.id === record.id);
      return firstEdit?.writer.userId !== record.createdBy;
    });
  }

  /** A writer has seen their own edits, even those made after the form was opened. */
  private findReplacedOwnEdit(edit: Edit): Edit | undefined {
    const ownEdits = this.edits
      .slice(0, this.edits.indexOf(edit))
      .filter(
        ({ record, writer }) => record.id === edit.record.id && writer.name === edit.writer.name,
      );
    // Losing membership removes the local version.
    if (!edit.localVersion) return ownEdits.findLast(({ isSaved }) => isSaved);
    return ownEdits.find(({ key }) => key === getVersionKey(edit.kind, edit.localVersion));
  }

  private getEdits(key: string | undefined): Edit[] {
    return this.edits.filter((edit) => edit.key === key);
  }

  private isDerivedFrom(key: string | undefined, ancestorKey: string): boolean {
    // Two phones can delete the same version. Seeing one of those tombstones is not seeing both.
    if (key === ancestorKey) return this.getEdits(key).length === 1;
    const [edit] = this.getEdits(key);
    return (
      edit !== undefined &&
      this.isDerivedFrom(getVersionKey(edit.kind, edit.openedVersion), ancestorKey)
    );
  }
}

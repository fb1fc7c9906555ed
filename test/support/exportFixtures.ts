import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS, type ExportFormat, type RecordKind } from '@swardline/core';
import { beforeEach, expect } from 'vitest';
import { createAreaInput, createMeterInput, createTreeInput } from '../fakes/recordInputs';
import { IS_GDAL_INSTALLED } from './gdal';
import { parsePositions } from './simulateWalk';
import { createTestFirm } from './testFirm';

const MISSING_GDAL_NOTE = 'GDAL (ogr2ogr) is not installed, so exports are not read back';

const DEFAULT_FIELDS = {
  asset: createTreeInput(),
  area: { ...createAreaInput(), vertices: parsePositions('0,0 30,0 30,20 0,20') },
  meter: { ...createMeterInput(), multiplier: 10 },
  maintenance: { date: '2024-03-01', action: 'Pruned' },
};

export function createChange(kind: RecordKind, fields = {}) {
  const record = {
    ...DEFAULT_FIELDS[kind],
    id: randomUUID(),
    updatedAt: '2024-07-01T03:30:00.000Z',
    ...fields,
  };
  return { kind, record, baseUpdatedAt: null };
}

/** Pushes `changes` to a new project, and returns the path of its downloaded export. */
export async function exportChanges(server, format: ExportFormat, changes): Promise<string> {
  const { manager, project } = await createTestFirm(server);
  for (let startIndex = 0; startIndex < changes.length; startIndex += LIMITS.pushChangeCount) {
    const batch = changes
      .slice(startIndex, startIndex + LIMITS.pushChangeCount)
      .map((change) => ({ ...change, record: { ...change.record, projectId: project.id } }));
    const { results } = await manager.api.pushChanges({ deviceId: randomUUID(), changes: batch });
    expect(results).toMatchObject(batch.map(() => ({ status: 'accepted' })));
  }

  const blob = await manager.api.downloadExport(project.id, format);
  const filePath = join(
    server.mediaDirectory,
    `${project.id}.${format === 'xlsx' ? 'xlsx' : 'shp.zip'}`,
  );
  await writeFile(filePath, Buffer.from(await blob.arrayBuffer()));
  return filePath;
}

/** Skips the enclosing suite, with a warning, when GDAL is not installed. */
export function skipWithoutGdal(): void {
  if (IS_GDAL_INSTALLED) return;
  console.warn(MISSING_GDAL_NOTE);
  beforeEach(({ skip }) => skip(MISSING_GDAL_NOTE));
}

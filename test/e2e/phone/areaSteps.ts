import { expect, type Page } from '@playwright/test';
import { pushRecords } from '../../../dev/seed/pushRecords';
import { parsePositions } from '../../support/simulateWalk';
import type { TestFirm } from '../../support/testFirm';
import { tapMapAt } from '../support/map';
import { getRadio, getText, tapButton } from '../support/phone';

/** Every `pointsText` lists offsets in meters from the simulator's initial position. */
export async function tapPoints(page: Page, pointsText: string) {
  for (const position of parsePositions(pointsText)) await tapMapAt(page, position);
}

export async function walkThrough(page: Page, pointsText: string) {
  await page.evaluate((route) => window.simulator.walkRoute(route), parsePositions(pointsText));
}

export async function startWalkMode(page: Page) {
  await tapButton(page, 'Measure area');
  await getRadio(page, 'Walk').tap();
}

export async function expectVertexCount(page: Page, vertexCount: number) {
  await expect(getText(page, new RegExp(`^${vertexCount} vert(ex|ices)$`))).toBeVisible();
}

export async function closeAndSaveShape(page: Page) {
  await tapButton(page, 'Close shape');
  await tapButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Measurement' })).toBeVisible();
}

export function pushArea({ manager, project }: TestFirm, pointsText: string, fields = {}) {
  const defaults = {
    name: 'Front lawn',
    landscapeType: 'turf',
    colorHex: '#43A047',
    method: 'tap',
  };
  // The server computes the size from the vertices.
  const geometry = { vertices: parsePositions(pointsText), areaM2: 0, perimeterM: 0 };
  return pushRecords(manager.api, project.id, 'area', [{ ...defaults, ...geometry, ...fields }]);
}

export async function pullAreas({ manager, project }: TestFirm) {
  const { changes } = await manager.api.pullChanges({ projectId: project.id });
  return changes.filter(({ kind }) => kind === 'area').map(({ record }) => record);
}

/** Waits until the server holds exactly one area, within `toleranceRatio` of `expectedAreaM2`. */
export async function expectSyncedArea(
  firm: TestFirm,
  expectedAreaM2: number,
  toleranceRatio: number,
) {
  await expect(async () => {
    const areas = await pullAreas(firm);
    expect(areas).toHaveLength(1);
    expect(Math.abs(areas[0].areaM2 / expectedAreaM2 - 1)).toBeLessThan(toleranceRatio);
  }).toPass();
}

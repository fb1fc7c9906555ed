import { expect } from '@playwright/test';
import { DEMO_SITE_POSITION } from '../../../dev/phone/simulator/state';
import { pushRecords } from '../../../dev/seed/pushRecords';
import { getButton, getHeading, getText, tapButton } from '../support/phone';

export const LIVE_OAK = { speciesName: 'Quercus agrifolia', speciesRefId: 'quercus-agrifolia' };

/** Each of `fieldSets` defaults to a tree at the simulated position. Returns the ids. */
export function seedAssets(firm, fieldSets) {
  const defaults = { type: 'tree', placeMethod: 'tap', ...DEMO_SITE_POSITION };
  const assets = fieldSets.map((fields) => ({ ...defaults, ...fields }));
  return pushRecords(firm.manager.api, firm.project.id, 'asset', assets);
}

/** Waits until the server's records of `kind`, tombstones included, match `expectedRecords`. */
export async function expectServerRecords(firm, kind, expectedRecords) {
  async function pullRecords() {
    const { changes } = await firm.manager.api.pullChanges({ projectId: firm.project.id });
    return changes.filter((change) => change.kind === kind).map((change) => change.record);
  }
  await expect.poll(pullRecords).toMatchObject(expectedRecords);
}

/** Runs a sync from the project map, and returns to the map. */
export async function syncProject(page) {
  await tapButton(page, /^Sync/);
  await tapButton(page, 'Sync now');
  await expect(getText(page, 'All synced')).toBeVisible();
  await expect(getButton(page, 'Sync now')).toBeEnabled();
  await tapButton(page, 'Back');
}

export async function dropTree(page) {
  await tapButton(page, 'Drop');
  await expect(getHeading(page, 'New tree')).toBeVisible();
}

export async function takePhotos(page, photoCount) {
  await tapButton(page, 'Take photo');
  for (let index = 0; index < photoCount; index++) await tapButton(page, 'Shutter');
  await tapButton(page, 'Done');
  await expect(getButton(page, 'Take photo')).toBeVisible();
}

/** Opens the detail of the asset `label` from the project map, through the asset list. */
export async function openAsset(page, label) {
  await tapButton(page, 'Assets');
  await tapButton(page, new RegExp(`^${label}`));
}

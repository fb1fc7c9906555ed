import { expect } from '@playwright/test';
import { getButton, getText, getTextbox, setSimulator, tapButton } from '../support/phone';
import { dropTree, openAsset } from './assetSteps';

/** Adds trees from the project map. In an empty project their labels start at T-0001. */
export async function addTrees(page, treeCount) {
  for (let index = 0; index < treeCount; index += 1) {
    await dropTree(page);
    await tapButton(page, 'Save and next');
    await expect(getButton(page, 'Drop')).toBeVisible();
  }
}

/** Replaces the notes of the asset whose detail screen is open. */
export async function saveNotes(page, notes) {
  await tapButton(page, 'Edit');
  await getTextbox(page, 'Notes').fill(notes);
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Edit')).toBeVisible();
}

/** Opens the asset `label`, runs `changeAsset` on its detail screen, and returns to the map. */
export async function visitAsset(page, label, changeAsset) {
  await openAsset(page, label);
  await changeAsset();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
}

/** Opens Sync status from the map, leaves airplane mode and waits for `expectedHeadline`. */
export async function reconnectOnSyncScreen(page, expectedHeadline) {
  await tapButton(page, /^Sync/);
  await setSimulator(page, { isAirplaneMode: false });
  await expect(getText(page, new RegExp(`^${expectedHeadline}$`))).toBeVisible();
}

/** Makes the real server reject each pushed asset that matches, by corrupting it in transit. */
export async function corruptPushedAssets(page, isMatch) {
  await page.route('**/sync/push', (route) => {
    const body = route.request().postDataJSON();
    for (const { record } of body.changes) {
      if (isMatch(record)) record.lat = 999;
    }
    return route.continue({ postData: body });
  });
}

/** Saves `fields` on the asset `assetId` as the firm's manager. */
export async function editAssetInOffice({ manager, project }, assetId, fields) {
  const { changes } = await manager.api.pullChanges({ projectId: project.id });
  const { record: current } = changes.find(({ record }) => record.id === assetId);
  const record = { ...current, ...fields, updatedAt: new Date().toISOString() };
  const { results } = await manager.api.pushChanges({
    changes: [{ kind: 'asset', record, baseUpdatedAt: current.updatedAt }],
  });
  expect(results).toMatchObject([{ status: 'accepted' }]);
}

import { parsePositions } from '../../support/simulateWalk';
import { TEST_PROJECT } from '../../support/testFirm';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getRadio,
  getText,
  openProject,
  openTab,
  restartApp,
  setSimulator,
  signIn,
  tapButton,
} from '../support/phone';
import {
  closeAndSaveShape,
  expectSyncedArea,
  expectVertexCount,
  startWalkMode,
  tapPoints,
  walkThrough,
} from './areaSteps';

/** Vertices 5 m apart cut the corners of a small lawn. */
const WALK_TOLERANCE_RATIO = 0.05;

async function startAutoDrop(phone) {
  await startWalkMode(phone);
  await tapButton(phone, 'Auto-drop');
  await expectVertexCount(phone, 1);
}

async function enableBackgroundGps(phone, project) {
  await tapButton(phone, 'Back');
  await openTab(phone, 'Settings');
  await phone.getByRole('switch', { name: 'Background GPS' }).click();
  await openTab(phone, 'Projects');
  await openProject(phone, project);
}

function getDeviceStatus(phone) {
  return phone.evaluate(() => ({
    isTracking: window.simulator.getState().trackedUserId !== null,
    hasWakeLock: window.simulator.getUsage().wakeLockCount > 0,
  }));
}

test('a walk survives a kill half-way, resumes and saves', async ({ phone, firm }) => {
  await startAutoDrop(phone);
  await walkThrough(phone, '30,0 30,20');
  await expectVertexCount(phone, 9);
  await restartApp(phone, firm.project);
  await tapButton(phone, 'Resume this area');
  await expect(getButton(phone, 'Pause')).toBeVisible();
  await walkThrough(phone, '0,20 0,3');
  await expect(getText(phone, /^± [\d,]+ ft²$/)).toBeVisible();
  await expectAccessible(phone);
  await closeAndSaveShape(phone);
  await expectSyncedArea(firm, 600, WALK_TOLERANCE_RATIO);
});

test('fixes recorded with the screen off survive a kill', async ({ phone, firm }) => {
  await enableBackgroundGps(phone, firm.project);
  await startAutoDrop(phone);
  await setSimulator(phone, { isForeground: false });
  await walkThrough(phone, '30,0 30,20');
  await restartApp(phone, firm.project);
  await walkThrough(phone, '0,20 0,3');
  await setSimulator(phone, { isForeground: true });
  await tapButton(phone, 'Resume this area');
  await closeAndSaveShape(phone);
  await expectSyncedArea(firm, 600, WALK_TOLERANCE_RATIO);
});

for (const buttonName of ['Pause', 'Close shape', 'Back']) {
  test(`${buttonName} stops background tracking`, async ({ phone, firm }) => {
    await enableBackgroundGps(phone, firm.project);
    await startAutoDrop(phone);
    await walkThrough(phone, '12,0 12,12');
    expect(await getDeviceStatus(phone)).toEqual({ isTracking: true, hasWakeLock: false });
    await tapButton(phone, buttonName);
    await expect.poll(() => getDeviceStatus(phone)).toMatchObject({ isTracking: false });
  });
}

test('a launch without an active walk stops background tracking', async ({
  phone,
  firm,
  fieldWorker,
}) => {
  await setSimulator(phone, { trackedUserId: fieldWorker.user.id });
  await restartApp(phone, firm.project);
  await expect.poll(() => getDeviceStatus(phone)).toMatchObject({ isTracking: false });
});

test('with Background GPS off, the screen stays on until the walk pauses', async ({ phone }) => {
  await startAutoDrop(phone);
  await expect(getText(phone, 'Background GPS is off')).toBeVisible();
  expect(await getDeviceStatus(phone)).toEqual({ isTracking: false, hasWakeLock: true });
  await tapButton(phone, 'Pause');
  await expect.poll(() => getDeviceStatus(phone)).toMatchObject({ hasWakeLock: false });
});

test('with background location denied, the screen stays on', async ({ phone, firm }) => {
  await setSimulator(phone, { backgroundPermission: 'denied' });
  await enableBackgroundGps(phone, firm.project);
  await startAutoDrop(phone);
  await expect(getText(phone, 'background location is denied')).toBeVisible();
  expect(await getDeviceStatus(phone)).toEqual({ isTracking: false, hasWakeLock: true });
});

test('a detour while paused adds no vertex', async ({ phone }) => {
  await startAutoDrop(phone);
  await walkThrough(phone, '12,0');
  await expectVertexCount(phone, 3);
  await tapButton(phone, 'Pause');
  await walkThrough(phone, '12,-30 12,0');
  await tapButton(phone, 'Resume');
  await walkThrough(phone, '18,0');
  await expectVertexCount(phone, 4);
});

for (const [cause, simulatorState, expectedMessage] of [
  ['poor', { accuracyM: 25 }, 'GPS is too poor'],
  ['stale', { gps: 'stale' }, 'Waiting for a fresh GPS fix'],
]) {
  test(`${cause} fixes are skipped with a message`, async ({ phone }) => {
    await startAutoDrop(phone);
    await setSimulator(phone, simulatorState);
    await walkThrough(phone, '20,0');
    await expect(getText(phone, expectedMessage)).toBeVisible();
    await expectVertexCount(phone, 1);
  });
}

test('jumping fixes are skipped with a message', async ({ phone }) => {
  await startAutoDrop(phone);
  await phone.evaluate((positions) => {
    setInterval(() => window.simulator.setState({ position: positions.reverse()[0] }), 500);
  }, parsePositions('5000,0 -5000,0'));
  await expect(getText(phone, 'GPS jumped')).toBeVisible();
  await expectVertexCount(phone, 1);
});

test('a corner walked with the screen off and no background GPS is reported', async ({ phone }) => {
  await startAutoDrop(phone);
  await setSimulator(phone, { isForeground: false });
  await walkThrough(phone, '30,0 30,20');
  await setSimulator(phone, { isForeground: true });
  await expect(getText(phone, 'GPS missed part of the walk')).toBeVisible();
});

test('Trim repairs an overshoot, and Undo restores it', async ({ phone }) => {
  await startAutoDrop(phone);
  await walkThrough(phone, '30,0 30,20 2,20 2,-4 10,-2');
  await tapButton(phone, 'Close shape');
  await tapButton(phone, 'Trim');
  await expect(getButton(phone, 'Close shape')).toBeEnabled();
  await tapButton(phone, 'Undo');
  await expect(getText(phone, 'Edges cross; adjust vertices')).toBeVisible();
});

test('a walked strip 3 m wide suggests Tap', async ({ phone }) => {
  await startAutoDrop(phone);
  await walkThrough(phone, '30,0 30,3 0,3');
  await tapButton(phone, 'Close shape');
  await expect(getText(phone, 'Too narrow for GPS')).toBeVisible();
});

test('dropped and tapped vertices form one shape', async ({ phone, firm }) => {
  await startWalkMode(phone);
  await tapButton(phone, 'Drop vertex');
  await walkThrough(phone, '20,0');
  await tapButton(phone, 'Drop vertex');
  await getRadio(phone, 'Tap').tap();
  await tapPoints(phone, '20,15 0,15');
  await closeAndSaveShape(phone);
  await expectSyncedArea(firm, 300, 0.03);
});

test('starting a walk asks before it ends one in another project', async ({ openPhone, firm }) => {
  const otherProject = await firm.manager.api.createProject({ ...TEST_PROJECT, name: 'Elm Plaza' });
  const phone = await openPhone();
  await signIn(phone, firm.manager.credentials);
  await openProject(phone, firm.project);
  await startAutoDrop(phone);
  await restartApp(phone, otherProject);
  await startWalkMode(phone);
  await tapButton(phone, 'Auto-drop');
  await expect(getText(phone, 'End the walk in your other project?')).toBeVisible();
});

import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  dragMap,
  getCenterPoint,
  getMap,
  getMapMarker,
  getMetersPerPixel,
  tapMapAt,
  tapMapMarker,
} from '../support/map';
import {
  getButton,
  getHeading,
  getText,
  openProject,
  restartApp,
  setSimulator,
  tapButton,
} from '../support/phone';
import { dropTree, seedAssets, syncProject } from './assetSteps';
import { getPositionEast, seedLawn } from './mapSteps';

/** Seeds trees T-1, T-2 and so on at `distancesM` east of the user, and syncs them to `page`. */
async function showTrees(page, firm, distancesM) {
  await seedAssets(
    firm,
    distancesM.map((distanceM, index) => ({
      label: `T-${index + 1}`,
      ...getPositionEast(distanceM),
    })),
  );
  await syncProject(page);
}

async function expectDetailScreen(page, name) {
  await expect(getButton(page, 'Show on map')).toBeVisible();
  await expect(getText(page, name)).toBeVisible();
}

test('an empty project says how to start', async ({ phone }) => {
  await expect(getText(phone, 'Nothing mapped yet')).toBeVisible();
});

test('the map takes most of a small screen', async ({ phone }) => {
  const { height } = await getMap(phone).boundingBox();
  expect(height / phone.viewportSize().height).toBeGreaterThan(0.7);
});

test('a map with pins and areas is accessible', async ({ phone, firm }) => {
  await seedLawn(firm);
  await showTrees(phone, firm, [10, 20]);
  await expectAccessible(phone);
});

test('a pin opens its asset', async ({ phone, firm }) => {
  await showTrees(phone, firm, [10, 20]);
  await tapMapMarker(phone, 'Tree T-2');

  await expectDetailScreen(phone, 'T-2');
});

test('an area opens its detail', async ({ phone, firm }) => {
  await seedLawn(firm);
  await syncProject(phone);
  await tapMapAt(phone, getPositionEast(15));

  await expectDetailScreen(phone, 'Front lawn');
});

test('pins that share a position are listed', async ({ phone, firm }) => {
  await showTrees(phone, firm, [10, 10]);
  await tapMapMarker(phone, 'Tree T-1');
  await expect(getHeading(phone, '2 assets here')).toBeVisible();

  await tapButton(phone, /^T-2/);

  await expectDetailScreen(phone, 'T-2');
});

test('a cluster zooms in to its pins', async ({ phone, firm }) => {
  await showTrees(phone, firm, [0, 10, 20, 30, 40, 50, 20_000]);
  await tapMapMarker(phone, 'Group of 6 assets');

  await expect(getMapMarker(phone, /^Tree/)).toHaveCount(6);
});

test('a pin is marked and counted until it has synced', async ({ phone }) => {
  await setSimulator(phone, { isAirplaneMode: true });
  await dropTree(phone);
  await tapButton(phone, 'Save and next');
  await expect(getMapMarker(phone, 'Tree T-0001, not synced')).toBeVisible();
  await expect(getButton(phone, 'Sync, 1 unsynced')).toBeVisible();

  await setSimulator(phone, { isAirplaneMode: false });

  await expect(getMapMarker(phone, /^Tree T-0001$/)).toBeVisible();
});

test('a pinch zooms the map', async ({ phone }) => {
  const { x, y } = await getCenterPoint(getMapMarker(phone, 'My position'));
  const initialMetersPerPixel = await getMetersPerPixel(phone);

  const session = await phone.context().newCDPSession(phone);
  await session.send('Input.synthesizePinchGesture', {
    x,
    y,
    scaleFactor: 4,
    gestureSourceType: 'touch',
  });

  await expect.poll(() => getMetersPerPixel(phone)).toBeLessThan(initialMetersPerPixel / 1.5);
});

test('the map reopens where it was left', async ({ phone, firm }) => {
  await showTrees(phone, firm, [10]);
  const initialPoint = await getCenterPoint(getMapMarker(phone, 'Tree T-1'));
  await dragMap(phone, { x: 70, y: 0 });
  await syncProject(phone);
  const pannedPoint = await getCenterPoint(getMapMarker(phone, 'Tree T-1'));
  expect(pannedPoint.x - initialPoint.x).toBeGreaterThan(40);

  await restartApp(phone, firm.project);

  expect(await getCenterPoint(getMapMarker(phone, 'Tree T-1'))).toEqual(pannedPoint);
});

test('Find me and Fit project switch between the user and a distant site', async ({
  phone,
  firm,
}) => {
  await showTrees(phone, firm, [5000]);

  await tapButton(phone, 'Find me');
  await expect(getMapMarker(phone, 'My position')).toBeInViewport();

  await tapButton(phone, 'Fit project');
  await expect(getMapMarker(phone, 'Tree T-1')).toBeInViewport();
});

test("one project's pins do not show in the next", async ({ phone, firm, fieldWorker }) => {
  const otherProject = await firm.manager.api.createProject({ ...firm.project, name: 'Elm Park' });
  await firm.manager.api.addMember(otherProject.id, fieldWorker.user.id);
  await showTrees(phone, firm, [10]);

  await tapButton(phone, 'Back');
  await openProject(phone, otherProject);

  await expect(getMapMarker(phone, 'My position')).toBeVisible();
  await expect(getMapMarker(phone, /^Tree/)).toHaveCount(0);
});

import {
  clickButton,
  clickDialogButton,
  clickMap,
  dragOnMap,
  expect,
  expectToast,
  fillFields,
  getHeading,
  OAK,
  test as officeTest,
} from './officeFixtures';

/** A project with one asset opens at zoom 19, where 200 px span 49.7 m at the site's latitude. */
const SQUARE_OFFSETS = [
  [-100, -100],
  [100, -100],
  [100, 100],
  [-100, 100],
];
const SQUARE_AREA_M2 = 2463;

const test = officeTest.extend({
  /** The office with a square drawn in the form of a new area. */
  async squareForm({ openProjectPage, records }, provide) {
    await records.add('asset', [OAK]);
    const page = await openProjectPage('map');
    await clickButton(page, 'Draw area');
    await expect(getHeading(page, 'New area')).toBeVisible();
    for (const offset of SQUARE_OFFSETS) await clickMap(page, offset);
    await provide(page);
  },
});

async function saveArea(page, records) {
  await clickButton(page, 'Save area');
  await expect(page.getByRole('button', { name: 'Delete area' })).toBeVisible();
  const [area] = await records.list('area');
  return area;
}

test('a drawn area is saved with its size, name, type and color', async ({
  squareForm,
  records,
}) => {
  await fillFields(squareForm, { Name: 'Entry bed' });
  await squareForm.getByLabel('Shrub').check();
  await squareForm.getByLabel('Purple').check();

  expect(await saveArea(squareForm, records)).toMatchObject({
    name: 'Entry bed',
    landscapeType: 'shrub',
    colorHex: '#8E57C9',
    areaM2: expect.closeTo(SQUARE_AREA_M2, -1),
  });
});

test('crossing edges block saving', async ({ squareForm, records }) => {
  await clickMap(squareForm, [180, 0]);

  await clickButton(squareForm, 'Save area');

  await expect(squareForm.getByRole('alert')).toHaveText('Edges cross; adjust vertices');
  expect(await records.list('area')).toEqual([]);
});

test('Undo takes back a vertex drag', async ({ squareForm, records }) => {
  await dragOnMap(squareForm, [100, 100], [150, 150]);

  await clickButton(squareForm, 'Undo');

  expect((await saveArea(squareForm, records)).areaM2).toBeCloseTo(SQUARE_AREA_M2, -1);
});

test('a selected vertex can be deleted', async ({ squareForm, records }) => {
  await clickMap(squareForm, [100, 100]);

  await clickButton(squareForm, 'Delete vertex');

  expect((await saveArea(squareForm, records)).areaM2).toBeCloseTo(SQUARE_AREA_M2 / 2, -1);
});

test('dragging the first vertex moves it without adding one', async ({ squareForm, records }) => {
  await dragOnMap(squareForm, [-100, -100], [-100, -200]);

  const area = await saveArea(squareForm, records);
  expect(area.vertices).toHaveLength(4);
  expect(area.areaM2).toBeCloseTo(SQUARE_AREA_M2 * 1.25, -1);
});

test('dragging an edge of a saved area inserts a vertex', async ({ squareForm, records }) => {
  await saveArea(squareForm, records);
  await clickButton(squareForm, 'Edit');
  await expect(getHeading(squareForm, 'Edit area')).toBeVisible();

  await dragOnMap(squareForm, [0, 100], [0, 200]);

  const area = await saveArea(squareForm, records);
  expect(area.vertices).toHaveLength(5);
  expect(area.areaM2).toBeCloseTo(SQUARE_AREA_M2 * 1.25, -1);
});

test('a click inside a saved area opens it', async ({ squareForm, records }) => {
  await saveArea(squareForm, records);
  await clickButton(squareForm, 'Back');
  await expect(squareForm.getByRole('table')).toBeVisible();

  await clickMap(squareForm, [60, 60]);

  await expect(getHeading(squareForm, 'Area 1')).toBeVisible();
});

test('an area can be deleted', async ({ squareForm, records }) => {
  await saveArea(squareForm, records);

  await clickButton(squareForm, 'Delete area');
  await clickDialogButton(squareForm, 'Delete');

  await expectToast(squareForm, 'Area deleted');
  expect(await records.list('area')).toMatchObject([{ deleted: true }]);
});

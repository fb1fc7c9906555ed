import { afterAll, expect, test } from 'vitest';
import {
  createChange,
  exportChanges,
  skipWithoutGdal,
} from '../../../../test/support/exportFixtures';
import { readFeatures, runGdal } from '../../../../test/support/gdal';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
skipWithoutGdal();

async function readSheet(sheetName, ...changes) {
  const features = await readFeatures(await exportChanges(server, 'xlsx', changes), sheetName);
  return features.map((feature) => feature.properties);
}

function createReading(meter, value, readAt) {
  return createChange('reading', { meterId: meter.record.id, value, readAt });
}

test('an empty project has all five sheets', async () => {
  const listing = await runGdal('ogrinfo', ['-ro', '-q', await exportChanges(server, 'xlsx', [])]);
  expect(listing.match(/(?<=: ).*(?= \(None\))/g)).toEqual([
    'Trees',
    'Other assets',
    'Areas',
    'Readings',
    'Maintenance',
  ]);
});

test('a tree row holds its sizes and coordinates as numbers', async () => {
  const tree = createChange('asset', { attributes: { dbhCm: 45.72 } });
  expect(await readSheet('Trees', tree)).toMatchObject([
    {
      'Trunk diameter (cm)': 45.72,
      'Trunk diameter (in)': 18,
      Latitude: 33.6846,
      Longitude: -117.8265,
    },
  ]);
});

test.each([
  ['leading zeros', '0042'],
  ['a formula', '=1+1'],
  ['markup', '<b>R&D</b>'],
  ['300 characters with accents, curly quotes and ×', 'é“×”'.repeat(75)],
])('text with %s is unchanged', async (_name, notes) => {
  expect(await readSheet('Trees', createChange('asset', { notes }))).toMatchObject([
    { Notes: notes },
  ]);
});

test('a control character does not corrupt the file', async () => {
  expect(await readSheet('Trees', createChange('asset', { notes: 'a\u0007b' }))).toMatchObject([
    { Notes: 'ab' },
  ]);
});

test('a row names its author', async () => {
  expect(await readSheet('Other assets', createChange('asset', { type: 'bench' }))).toMatchObject([
    { 'Recorded by': 'Morgan Reyes' },
  ]);
});

test('an area row holds its size in metric and imperial units', async () => {
  expect(await readSheet('Areas', createChange('area'))).toMatchObject([
    {
      'Area (m²)': 600,
      'Area (ft²)': 6458.3,
      'Area (acres)': 0.1483,
      'Perimeter (m)': 100,
      'Perimeter (ft)': 328.08,
    },
  ]);
});

test("a reading's time is in the project's time zone", async () => {
  const meter = createChange('meter');
  const rows = await readSheet(
    'Readings',
    meter,
    createReading(meter, 100, '2024-01-01T08:00:00Z'),
    createReading(meter, 200, '2024-07-01T03:00:00Z'),
  );
  expect(rows.map((row) => row['Read at (America/Los_Angeles)'])).toEqual([
    '2024-01-01T00:00:00',
    '2024-06-30T20:00:00',
  ]);
});

test('a reading holds the multiplied use since the previous reading', async () => {
  const meter = createChange('meter');
  const rows = await readSheet(
    'Readings',
    meter,
    createReading(meter, 130.5, '2024-06-08T18:00:00Z'),
    createReading(meter, 100, '2024-06-01T18:00:00Z'),
  );
  expect(rows.map((row) => row['Use since previous'])).toEqual([undefined, 305]);
});

test('the readings of a deleted meter are omitted', async () => {
  const meters = [
    createChange('meter', { label: 'Deleted', deleted: true }),
    createChange('meter', { label: 'Kept' }),
  ];
  const readings = meters.map((meter) => createReading(meter, 100, '2024-06-01T18:00:00Z'));
  expect(await readSheet('Readings', ...meters, ...readings)).toMatchObject([{ Meter: 'Kept' }]);
});

test('a maintenance row names its asset and keeps its calendar date', async () => {
  const tree = createChange('asset');
  const event = createChange('maintenance', { assetId: tree.record.id });
  expect(await readSheet('Maintenance', tree, event)).toMatchObject([
    { Asset: 'T-0001', Date: '2024-03-01', Action: 'Pruned' },
  ]);
});

test('the maintenance of a deleted asset is omitted', async () => {
  const trees = [
    createChange('asset', { label: 'Deleted', deleted: true }),
    createChange('asset', { label: 'Kept' }),
  ];
  const events = trees.map((tree) => createChange('maintenance', { assetId: tree.record.id }));
  expect(await readSheet('Maintenance', ...trees, ...events)).toMatchObject([{ Asset: 'Kept' }]);
});

test('every row of a project that spans several database pages is present, in label order', async () => {
  const labels = Array.from({ length: 2100 }, (_item, index) => `T-${index + 1}`);
  const rows = await readSheet('Trees', ...labels.map((label) => createChange('asset', { label })));
  expect(rows.map((row) => row.Label)).toEqual(labels);
});

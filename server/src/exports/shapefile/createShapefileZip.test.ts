import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import {
  createChange,
  exportChanges,
  skipWithoutGdal,
} from '../../../../test/support/exportFixtures';
import { readFeatures, runGdal } from '../../../../test/support/gdal';
import { parsePositions } from '../../../../test/support/simulateWalk';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

function exportShapefile(...changes) {
  return exportChanges(server, 'shapefile', changes);
}

async function readLayer(layerName, ...changes) {
  return readFeatures(await exportShapefile(...changes), layerName);
}

async function readTreeFields(fields) {
  const [feature] = await readLayer('trees', createChange('asset', fields));
  return feature.properties;
}

async function readZipFiles(...changes) {
  return unzipSync(await readFile(await exportShapefile(...changes)));
}

test('the zip holds a README and five files for each layer', async () => {
  const layerFileNames = ['trees', 'other_assets', 'areas'].flatMap((layerName) =>
    ['shp', 'shx', 'dbf', 'prj', 'cpg'].map((extension) => `${layerName}.${extension}`),
  );
  expect(Object.keys(await readZipFiles())).toEqual(['README.txt', ...layerFileNames]);
});

test('the field names of each layer are unique and at most 10 characters long', async () => {
  const [, ...layerSections] = strFromU8((await readZipFiles())['README.txt']).split('Fields of');
  expect(layerSections).toHaveLength(3);
  for (const section of layerSections) {
    const fieldNames = section.match(/(?<=^ {2})[A-Z][A-Z\d_]+/gm);
    expect(fieldNames).toEqual([...new Set(fieldNames.map((name) => name.slice(0, 10)))]);
  }
});

test('the README lists only the text that was truncated', async () => {
  const longNoteTree = createChange('asset', { label: 'T-7', notes: 'x'.repeat(255) });
  const files = await readZipFiles(longNoteTree, createChange('asset', { notes: 'x'.repeat(254) }));
  expect(strFromU8(files['README.txt']).match(/trees\.shp: .*/g)).toEqual([
    `trees.shp: NOTES of T-7 (ID ${longNoteTree.record.id})`,
  ]);
});

describe('read back by GDAL', () => {
  skipWithoutGdal();

  test('each layer holds its own undeleted records', async () => {
    const zipPath = await exportShapefile(
      createChange('asset'),
      createChange('asset'),
      createChange('asset', { deleted: true }),
      createChange('asset', { type: 'valve' }),
      createChange('area', { deleted: true }),
    );
    expect(await readFeatures(zipPath, 'trees')).toHaveLength(2);
    expect(await readFeatures(zipPath, 'other_assets')).toHaveLength(1);
    expect(await readFeatures(zipPath, 'areas')).toHaveLength(0);
  });

  test('a layer declares WGS84 and its extent', async () => {
    const zipPath = await exportShapefile(
      createChange('asset', { lat: 34, lng: -118 }),
      createChange('asset', { lat: 33, lng: -117 }),
    );
    const summary = await runGdal('ogrinfo', ['-ro', '-so', zipPath, 'trees']);
    expect(summary).toContain('ID["EPSG",4326]');
    expect(summary).toContain('Extent: (-118.000000, 33.000000) - (-117.000000, 34.000000)');
  });

  test('each point keeps its coordinates, in label order', async () => {
    const features = await readLayer(
      'trees',
      createChange('asset', { label: 'T-10', lat: -33.868812345, lng: 151.209312345 }),
      createChange('asset', { label: 'T-9', lat: 33.6846, lng: -117.8265 }),
    );
    expect(features).toMatchObject([
      { properties: { LABEL: 'T-9' }, geometry: { coordinates: [-117.8265, 33.6846] } },
      { properties: { LABEL: 'T-10' }, geometry: { coordinates: [151.209312345, -33.868812345] } },
    ]);
  });

  test('accents, curly quotes, × and other scripts are preserved', async () => {
    const speciesName = 'Platanus × acerifolia ‘Bloodgood’';
    const notes = 'Próximo al “café”, 銀杏 🌳';
    expect(await readTreeFields({ attributes: { speciesName }, notes })).toMatchObject({
      SPECIES: speciesName,
      NOTES: notes,
    });
  });

  test('a 300-character note is truncated at a character boundary', async () => {
    const { NOTES } = await readTreeFields({ notes: `a${'é'.repeat(299)}` });
    expect(NOTES).toBe(`a${'é'.repeat(126)}`);
  });

  test('an unmeasured diameter and blank text are null', async () => {
    expect(await readTreeFields({})).toMatchObject({
      DBH_CM: null,
      DBH_IN: null,
      SPECIES: null,
      NOTES: null,
    });
  });

  test('sizes are numbers in metric and imperial units', async () => {
    expect(await readTreeFields({ attributes: { dbhCm: 45.72, heightM: 12.192 } })).toMatchObject({
      DBH_CM: 45.72,
      DBH_IN: 18,
      HEIGHT_M: 12.19,
      HEIGHT_FT: 40,
    });
  });

  test('another asset fills only the fields of its own type', async () => {
    const features = await readLayer(
      'other_assets',
      createChange('asset', {
        type: 'backflow_device',
        label: 'BF-1',
        attributes: { serialNumber: '0042', lastTestDate: '2024-03-01', stationCount: 'many' },
      }),
      createChange('asset', {
        type: 'irrigation_controller',
        label: 'C-1',
        attributes: { stationCount: 0, serviceState: 'needs_repair' },
      }),
    );
    expect(features.map((feature) => feature.properties)).toMatchObject([
      { TYPE: 'Backflow device', SERIAL_NO: '0042', TEST_DATE: '2024-03-01', STATIONS: null },
      { TYPE: 'Irrigation controller', SERIAL_NO: null, STATIONS: 0, STATE: 'Needs repair' },
    ]);
  });

  test.each([
    ['counterclockwise', '0,0 30,0 30,20 0,20'],
    ['clockwise', '0,0 0,20 30,20 30,0'],
  ])('an area drawn %s is a closed clockwise ring', async (_winding, pointsText) => {
    const [feature] = await readLayer(
      'areas',
      createChange('area', { vertices: parsePositions(pointsText) }),
    );
    const expectedRing = parsePositions('0,0 0,20 30,20 30,0 0,0').map(({ lat, lng }) => [
      expect.closeTo(lng, 12),
      expect.closeTo(lat, 12),
    ]);
    expect(feature.geometry).toEqual({ type: 'Polygon', coordinates: [expectedRing] });
  });

  test('an area across longitude 180 does not span the globe', async () => {
    const vertices = [
      { lat: 0, lng: 179.75 },
      { lat: 1, lng: 179.75 },
      { lat: 0, lng: -179.75 },
    ];
    const [feature] = await readLayer('areas', createChange('area', { vertices }));
    expect(feature.geometry.coordinates[0].map(([lng]) => lng)).toEqual([
      179.75, 179.75, 180.25, 179.75,
    ]);
  });
});

import type { ApiClient } from '@swardline/core';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { createRandom, type Random } from '../random';
import { createPdf } from './createPdf';
import { createDemoAreas } from './demoAreas';
import { createDemoAssets } from './demoAssets';
import { createProjectWithMembers, type DemoClients } from './demoFirm';
import { DEMO_USERS } from './demoLogins';
import { createDemoMeter, DEMO_TIME_ZONE, METER_PLANS } from './demoMeters';
import { pushRecords } from './pushRecords';

const PROJECT = {
  name: 'Alder Creek Commons',
  customerName: 'Alder Creek Owners Association',
  waterDistrict: 'Valley Water District',
  timeZone: DEMO_TIME_ZONE,
};

const MAINTENANCE_ACTIONS = [
  'Crown cleaned',
  'Raised for clearance',
  'Mulched',
  'Deep-root watered',
];

async function seedMeters(
  api: ApiClient,
  projectId: string,
  meterAssetIds: string[],
  random: Random,
) {
  for (const [index, plan] of METER_PLANS.entries()) {
    const { meter, readings } = createDemoMeter(plan, Date.now(), random);
    const [meterId] = await pushRecords(api, projectId, 'meter', [
      { ...meter, assetId: meterAssetIds[index] },
    ]);
    await pushRecords(
      api,
      projectId,
      'reading',
      readings.map((reading) => ({ ...reading, meterId })),
    );
  }
}

async function seedMaintenance(
  api: ApiClient,
  projectId: string,
  treeIds: string[],
  random: Random,
) {
  const events = treeIds
    .filter((_id, index) => index % 4 === 0)
    .map((assetId) => ({
      assetId,
      date: format(subDays(Date.now(), random.nextInt(5, 300)), 'yyyy-MM-dd'),
      action: random.pickItem(MAINTENANCE_ACTIONS),
      by: DEMO_USERS.arborist.displayName,
    }));
  await pushRecords(api, projectId, 'maintenance', events);
}

async function seedDocument(api: ApiClient, projectId: string) {
  const file = await createPdf('irrigation-schedule.pdf', [
    `${PROJECT.name}: irrigation schedule`,
    'C-0001, drip: Monday and Thursday, 40 minutes',
    'C-0002, rotors: Tuesday and Friday, 2 cycles of 12 minutes',
    'C-0003, rotors: Monday, Wednesday and Saturday, 2 cycles of 15 minutes',
  ]);
  await api.uploadDocument(projectId, { title: 'Irrigation schedule', scope: 'project' }, file);
}

/** Creates the demo project through the public API. */
export async function seedDemoSite(clients: DemoClients): Promise<void> {
  const { manager, arborist, waterManager } = clients;

  const random = createRandom(1);
  const projectId = await createProjectWithMembers(clients, PROJECT);
  const { equipment, trees } = createDemoAssets(random);
  const equipmentIds = await pushRecords(waterManager, projectId, 'asset', equipment);
  const treeIds = await pushRecords(arborist, projectId, 'asset', trees);
  const meterAssetIds = equipmentIds.filter((_id, index) => equipment[index]?.type === 'meter');
  await pushRecords(waterManager, projectId, 'area', createDemoAreas());
  await seedMeters(waterManager, projectId, meterAssetIds, random);
  await seedMaintenance(manager, projectId, treeIds, random);
  await seedDocument(manager, projectId);
}

import { createProjectWithMembers, type DemoClients } from './demoFirm';
import { DEMO_TIME_ZONE } from './demoMeters';
import type { ImportedTree } from './parseTreeCsv';
import { pushRecords } from './pushRecords';

export interface TreeInventory {
  name: string;
  trees: ImportedTree[];
}

/** Creates a project of the inventory's trees through the API, unless one has the same name. */
export async function seedTreeProject(
  clients: DemoClients,
  { name, trees }: TreeInventory,
): Promise<void> {
  const projects = await clients.manager.listProjects();
  if (projects.some((project) => project.name === name)) return;

  const projectId = await createProjectWithMembers(clients, {
    name,
    customerName: 'Imported inventories',
    waterDistrict: '',
    timeZone: DEMO_TIME_ZONE,
  });
  await pushRecords(clients.arborist, projectId, 'asset', trees);
}

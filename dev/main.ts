import type { Database } from '@swardline/server/db/database';
import { openDatabase } from '@swardline/server/db/openDatabase';
import { exitWithError } from '@swardline/server/exitWithError';
import getPort from 'get-port';
import { readFile } from 'node:fs/promises';
import { parse } from 'node:path';
import { parseArgs } from 'node:util';
import { ensureDatabase } from './postgres';
import { createDemoFirm, hasDemoFirm, signInDemoUsers } from './seed/demoFirm';
import { DEMO_PASSWORD, DEMO_USERS } from './seed/demoLogins';
import { parseTreeCsv } from './seed/parseTreeCsv';
import { seedDemoSite } from './seed/seedDemoSite';
import { seedTreeProject, type TreeInventory } from './seed/seedTreeProject';
import { startApi } from './server/startApi';
import { startMailCatcher } from './server/startMailCatcher';
import { startOffice } from './server/startOffice';
import { startPhonePreview } from './server/startPhonePreview';

const DATABASE_NAME = process.env.DEV_DATABASE_NAME || 'swardline_dev';

/** Names the inventory after its file: "city-trees.csv" gives "City trees". */
async function readTreeInventory(path: string): Promise<TreeInventory> {
  const words = parse(path).name.replace(/[-_]+/g, ' ').trim();
  try {
    return {
      name: words.charAt(0).toUpperCase() + words.slice(1),
      trees: parseTreeCsv(await readFile(path, 'utf8')),
    };
  } catch (cause) {
    throw new Error(`Cannot import --trees ${path}`, { cause });
  }
}

async function seedDatabase(db: Database, apiUrl: string, inventory: TreeInventory | null) {
  if (!(await hasDemoFirm(db))) {
    await createDemoFirm(db);
    await seedDemoSite(await signInDemoUsers(apiUrl));
  }
  if (inventory) await seedTreeProject(await signInDemoUsers(apiUrl), inventory);
}

function printInstructions(urlsByName: Record<string, string>) {
  const lines = [
    '\nSwardline is running. Ctrl-C stops it.\n',
    ...Object.entries(urlsByName).map(([name, url]) => `  ${name.padEnd(22)}${url}`),
    `\nSign in with the password ${DEMO_PASSWORD}\n`,
    ...Object.values(DEMO_USERS).map(
      ({ email, description }) => `  ${email.padEnd(22)}${description}`,
    ),
  ];
  console.log(lines.join('\n'));
}

async function runDevStack() {
  const { values } = parseArgs({ options: { trees: { type: 'string' } } });
  const inventory = values.trees ? await readTreeInventory(values.trees) : null;
  const db = await openDatabase(await ensureDatabase(DATABASE_NAME));

  const { smtpUrl, inboxUrl } = await startMailCatcher(await getPort({ port: 8025 }));
  const officePort = await getPort({ port: 5173 });
  const publicUrl = `http://127.0.0.1:${officePort}`;
  const apiUrl = await startApi({ db, port: await getPort({ port: 3000 }), publicUrl, smtpUrl });
  await seedDatabase(db, apiUrl, inventory);
  await startOffice(officePort, apiUrl);
  const phoneUrl = await startPhonePreview(await getPort({ port: 8081 }), apiUrl, exitWithError);

  printInstructions({
    'Phone preview': phoneUrl,
    Office: `${publicUrl}/office/`,
    API: apiUrl,
    'Caught mail': inboxUrl,
  });
}

runDevStack().catch(exitWithError);

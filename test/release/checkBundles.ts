import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { resolveFromRoot } from '../../dev/paths';
import { SIMULATOR_STORAGE_KEY } from '../../dev/phone/simulator/state';
import { DEMO_PASSWORD, DEMO_USERS } from '../../dev/seed/demoLogins';
import { METER_PLANS } from '../../dev/seed/demoMeters';
import { TEST_PASSWORD } from '../support/testFirm';

const BUNDLE_DIRECTORIES = [
  'server/dist',
  'web/dist',
  'mobile/dist/_expo/static/js/android',
  'mobile/dist/_expo/static/js/ios',
];

/** String literals of the stand-ins, seed data and logins. Minification preserves them. */
const DEV_ONLY_STRINGS = [
  SIMULATOR_STORAGE_KEY,
  DEMO_PASSWORD,
  TEST_PASSWORD,
  ...Object.values(DEMO_USERS).map(({ email }) => email),
  ...METER_PLANS.map(({ label }) => label),
];

for (const directory of BUNDLE_DIRECTORIES.map(resolveFromRoot)) {
  const scriptNames = readdirSync(directory, { recursive: true }).filter((name) =>
    name.endsWith('.js'),
  );
  assert.notEqual(scriptNames.length, 0, `${directory} contains no JavaScript bundle`);
  for (const path of scriptNames.map((name) => join(directory, name))) {
    const source = readFileSync(path, 'utf8');
    const matches = DEV_ONLY_STRINGS.filter((text) => source.includes(text));
    assert.deepEqual(matches, [], `${path} contains dev-only strings: ${matches.join(', ')}`);
  }
}
console.log(`No stand-in, seed data or login in ${BUNDLE_DIRECTORIES.join(', ')}`);

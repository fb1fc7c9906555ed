import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import promptPassword from '@inquirer/password';
import {
  emailSchema,
  formatValidationError,
  newPasswordSchema,
  shortTextSchema,
} from '@swardline/core';
import { z } from 'zod';
import { createFirm } from './accounts/createFirm';
import { openDatabase } from './db/openDatabase';
import { exitWithError } from './exitWithError';
import { databaseSettingsSchema, loadSettings } from './settings';

const USAGE = 'Usage: npm run create-firm -- --name FIRM --email EMAIL [--manager-name NAME]';

const argumentsSchema = z.object({
  name: shortTextSchema.min(1, "Enter the firm's name"),
  email: emailSchema,
  'manager-name': shortTextSchema,
});

function readArguments() {
  const option = { type: 'string', default: '' } as const;
  const { values } = parseArgs({
    options: { name: option, email: option, 'manager-name': option },
  });
  const result = argumentsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`--${formatValidationError(result.error)}\n${USAGE}`);
  }
  const { name, email, 'manager-name': managerName } = result.data;
  return { name, email, displayName: managerName || email.slice(0, email.indexOf('@')) };
}

async function readPassword(): Promise<string> {
  const password = process.stdin.isTTY
    ? await promptPassword({ message: "Manager's password:" })
    : (await text(process.stdin)).replace(/\r?\n$/, '');
  const result = newPasswordSchema.safeParse(password);
  if (!result.success) {
    throw new Error(`Password: ${formatValidationError(result.error)}`);
  }
  return result.data;
}

async function runCommand(): Promise<void> {
  const { name, email, displayName } = readArguments();
  const settings = loadSettings(databaseSettingsSchema);
  const password = await readPassword();
  const db = await openDatabase(settings.DATABASE_URL);
  await createFirm(db, { name, manager: { email, displayName, password } });
  await db.destroy();
  console.log(`Created ${name}. ${email} can now sign in to the office.`);
}

runCommand().catch(exitWithError);

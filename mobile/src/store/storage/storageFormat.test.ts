import { RECORD_KINDS, RECORD_SCHEMAS } from '@swardline/core';
import { describe, expect, test } from 'vitest';
// A released format: when these tests fail, add a migration instead of editing the JSON file.
import format1Values from '../../../../test/cases/storageFormat1.json';
import { FakePhone } from '../../../../test/fakes/FakePhone';

/** The phone stays offline, so it never calls its base URL. */
async function openStoredProject(storedValues) {
  const phone = new FakePhone('');
  for (const [key, value] of Object.entries(storedValues)) phone.storedValues.set(key, value);
  await phone.launchApp();
  return phone.userStore.getProjects()[0];
}

describe('data stored in format 1', () => {
  test('keeps an unsent record of every kind queued', async () => {
    const project = await openStoredProject(format1Values);
    expect(project.getUnsentEntries().map(({ kind }) => kind)).toEqual(RECORD_KINDS);
  });

  test.each(RECORD_KINDS)('loads its %s with every current field', async (kind) => {
    const project = await openStoredProject(format1Values);
    const [{ record }] = project.getEntries(kind);
    expect(record).toEqual(RECORD_SCHEMAS[kind].parse(record));
  });

  test('keeps the settings', async () => {
    const { userStore } = await openStoredProject(format1Values);
    expect(userStore.redux.getState().settings.unitSystem).toBe('metric');
  });
});

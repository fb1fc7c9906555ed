import { expect } from 'vitest';
import { test } from '../../../test/fakes/phoneTest';
import { createMeterInput, createReadingInput } from '../../../test/fakes/recordInputs';
import { deleteRecord } from '../store/records/editRecords';
import { restoreDeletedParent } from './deletedParents';

test('a reading of a meter deleted meanwhile is accepted and reported', async ({
  phone,
  managerPhone,
  server,
}) => {
  const meter = await managerPhone.createRecord('meter', createMeterInput());
  await managerPhone.syncNow();
  await phone.syncNow();
  const reading = await phone.createRecord('reading', createReadingInput(meter.id));
  await deleteRecord(managerPhone.project, 'meter', meter);
  await managerPhone.syncNow();
  await phone.syncNow();
  expect(server.records.versions.has(reading.id)).toBe(true);
  expect(phone.project.getState().deletedParents).toEqual([
    { kind: 'meter', id: meter.id, name: 'North meter' },
  ]);
});

test('restoring the reported parent shows its photo again', async ({
  phone,
  managerPhone,
  sharedTree,
}) => {
  const photo = await phone.addPhoto(sharedTree.id);
  await deleteRecord(managerPhone.project, 'asset', sharedTree);
  await managerPhone.syncNow();
  await phone.syncNow();
  await restoreDeletedParent(phone.project, phone.project.getState().deletedParents[0]);
  await phone.syncNow();
  await managerPhone.syncNow();
  expect(managerPhone.getRecord('photo', photo.id)).toBeDefined();
  expect(phone.project.getState().deletedParents).toEqual([]);
});

test('a parent that the user deleted is not reported', async ({ phone, sharedTree }) => {
  await phone.addPhoto(sharedTree.id);
  await deleteRecord(phone.project, 'asset', sharedTree);
  await phone.syncNow();
  expect(phone.project.getState().deletedParents).toEqual([]);
});

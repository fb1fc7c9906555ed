import { expect, jest, test } from '@jest/globals';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker');

const IMAGES = [{ uri: 'file:///cache/a.heic' }, { uri: 'file:///cache/b.jpg' }];

test('the picker returns several images', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: IMAGES });
  expect(await photoPicker.pickImages()).toEqual(IMAGES);
  expect(launchImageLibraryAsync.mock.calls[0][0].allowsMultipleSelection).toBe(true);
});

test('a canceled picker returns no images', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pickImages()).toEqual([]);
});

test('a selection made while Android killed the app is recovered', async () => {
  getPendingResultAsync.mockResolvedValue({ canceled: false, assets: IMAGES });
  expect(await photoPicker.getPendingImages()).toEqual(IMAGES);
});

test('there are no pending images after a normal launch', async () => {
  getPendingResultAsync.mockResolvedValue(null);
  expect(await photoPicker.getPendingImages()).toEqual([]);
});

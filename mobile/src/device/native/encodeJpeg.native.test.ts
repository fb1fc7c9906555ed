import { expect, jest, test } from '@jest/globals';
import { ImageManipulator } from 'expo-image-manipulator';
import { encodeJpeg } from './encodeJpeg';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width, height) {
  const saveAsync = jest.fn(async ({ format }) => ({ uri: `file:///cache/result.${format}` }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test.each([
  [4032, 3024, { width: 2048, height: 1536 }],
  [3024, 4032, { width: 1536, height: 2048 }],
  [800, 600, { width: 800, height: 600 }],
])('a %i × %i image is stored at %j', async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height);
  await encodeJpeg('file:///cache/source.jpg');
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('a HEIC image becomes a JPEG', async () => {
  mockSourceImage(800, 600);
  expect(await encodeJpeg('file:///cache/source.heic')).toBe('file:///cache/result.jpeg');
});

test('native memory is released after a failed save', async () => {
  const { image, context } = mockSourceImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('disk full'));
  await expect(encodeJpeg('file:///cache/source.jpg')).rejects.toThrow('disk full');
  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});

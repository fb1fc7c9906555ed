// Runs on the in-memory file system that expo-file-system ships for Jest.
import { beforeEach, expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { encodeJpeg } from './encodeJpeg';
import { files } from './files';

jest.mock('./encodeJpeg', () => ({ encodeJpeg: jest.fn() }));

const PHOTO_PATH = 'ana/photos/oak.jpg';
const DOWNLOAD = {
  url: 'https://example.com/plan',
  headers: { Authorization: 'Bearer token' },
  path: 'ana/documents/plan.pdf',
};

function createCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return { uri: file.uri };
}

function mockDownload(content, error) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write(content);
    if (error) throw error;
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
  encodeJpeg.mockImplementation(async () => createCacheFile('encoded.jpg', 'jpeg').uri);
});

test('an imported photo is stored under the document directory', async () => {
  await files.importPhoto(createCacheFile('source.heic', 'heic'), PHOTO_PATH);
  expect(await new File(Paths.document, PHOTO_PATH).text()).toBe('jpeg');
});

test('an import leaves no copy in the cache', async () => {
  await files.importPhoto(createCacheFile('source.heic', 'heic'), PHOTO_PATH);
  expect(Paths.cache.list()).toEqual([]);
});

test('an empty camera file is rejected', async () => {
  const image = createCacheFile('source.jpg', '');
  await expect(files.importPhoto(image, PHOTO_PATH)).rejects.toThrow('missing or empty');
});

test('a missing camera file is rejected', async () => {
  const image = { uri: new File(Paths.cache, 'source.jpg').uri };
  await expect(files.importPhoto(image, PHOTO_PATH)).rejects.toThrow('missing or empty');
});

test('an import starts only after the previous one has finished', async () => {
  const storedCounts = [];
  encodeJpeg.mockImplementation(async () => {
    storedCounts.push(Paths.document.list().length);
    return createCacheFile('encoded.jpg', 'jpeg').uri;
  });
  const names = ['a.jpg', 'b.jpg'];
  await Promise.all(names.map((name) => files.importPhoto(createCacheFile(name, 'raw'), name)));
  expect(storedCounts).toEqual([0, 1]);
});

test('a photo shows and uploads after an update moves the document directory', async () => {
  await files.importPhoto(createCacheFile('source.jpg', 'raw'), PHOTO_PATH);
  const newDirectory = new Directory(Paths.cache, 'new-container');
  newDirectory.create();
  await new Directory(Paths.document, 'ana').move(newDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(newDirectory);

  const { uri } = new File(newDirectory, PHOTO_PATH);
  expect(await files.getFileUri(PHOTO_PATH)).toBe(uri);
  expect(await files.getUploadPart(PHOTO_PATH)).toEqual({
    uri,
    name: 'oak.jpg',
    type: 'image/jpeg',
  });
});

test('a complete download is stored at its path', async () => {
  mockDownload('%PDF');
  await files.downloadFile({ ...DOWNLOAD, expectedSizeBytes: 4 });
  expect(await new File(Paths.document, DOWNLOAD.path).text()).toBe('%PDF');
});

test('a download sends its headers', async () => {
  const downloadFileAsync = mockDownload('%PDF');
  await files.downloadFile(DOWNLOAD);
  expect(downloadFileAsync.mock.calls[0][2].headers).toEqual(DOWNLOAD.headers);
});

test('a download of the wrong size is not stored', async () => {
  mockDownload('<html>Wi-Fi login</html>');
  await expect(files.downloadFile({ ...DOWNLOAD, expectedSizeBytes: 4 })).rejects.toThrow(
    'expected 4',
  );
  expect(await files.getFileUri(DOWNLOAD.path)).toBeNull();
});

test('an interrupted download leaves no partial file', async () => {
  mockDownload('%P', new Error('connection lost'));
  await expect(files.downloadFile(DOWNLOAD)).rejects.toThrow('connection lost');
  expect([...Paths.cache.list(), ...Paths.document.list()]).toEqual([]);
});

test.each(['ana', 'ana/notes/a.txt'])('deleting %s removes ana/notes/a.txt', async (path) => {
  await files.writeTextFile('ana/notes/a.txt', 'text');
  await files.deletePath(path);
  expect(await files.getFileUri('ana/notes/a.txt')).toBeNull();
});

test('deleting a missing path succeeds', async () => {
  await expect(files.deletePath('ana/missing')).resolves.toBeUndefined();
});

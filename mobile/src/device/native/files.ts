import { TaskQueue } from '@swardline/core';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileDownload, FilesPort, TemporaryImage } from '../ports';
import { encodeJpeg } from './encodeJpeg';

export function getExistingFile(path: string): File {
  const file = new File(Paths.document, path);
  if (!file.exists) throw new Error(`File ${path} does not exist`);
  return file;
}

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function importPhoto(image: TemporaryImage, path: string) {
  const source = new File(image.uri);
  if (!source.exists || source.size === 0) {
    throw new Error(`Image ${image.uri} is missing or empty`);
  }
  const jpeg = new File(await encodeJpeg(image.uri));
  await jpeg.move(prepareDestination(path), { overwrite: true });
  // The camera and the picker both return a full-size copy in the app's cache.
  source.delete();
}

async function downloadFile(download: FileDownload) {
  const { url, headers, path, expectedSizeBytes, onProgress, signal } = download;
  // Android streams into the destination, so a failed download leaves a partial file.
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.download`);
  try {
    await File.downloadFileAsync(url, temporaryFile, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    });
    if (expectedSizeBytes !== undefined && temporaryFile.size !== expectedSizeBytes) {
      throw new Error(`Download has ${temporaryFile.size} bytes, expected ${expectedSizeBytes}`);
    }
    await temporaryFile.move(prepareDestination(path), { overwrite: true });
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
}

// Decoding several full-size photos at once can exhaust the app's memory.
const importQueue = new TaskQueue();

export const files: FilesPort = {
  importPhoto: (image, path) => importQueue.runTask(() => importPhoto(image, path)),
  async getFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async getUploadPart(path) {
    const { uri, name } = getExistingFile(path);
    return { uri, name, type: 'image/jpeg' };
  },
  downloadFile,
  async writeTextFile(path, text) {
    prepareDestination(path).write(text);
  },
  async deletePath(path) {
    const uri = Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    const entry = isDirectory ? new Directory(uri) : new File(uri);
    entry.delete();
  },
};

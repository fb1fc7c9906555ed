import { getStoredPhotoSize, JPEG_QUALITY } from '@swardline/mobile/src/device/photoFormat';
import type { FileDownload, FilesPort, OpenerPort } from '@swardline/mobile/src/device/ports';
import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { updateState } from '../simulator/store';
import { assertDiskSpace } from './storage';

const fileStore = createStore('swardline-files', 'files');
const objectUrlsByPath = new Map<string, string>();

async function writeFile(path: string, content: Blob) {
  assertDiskSpace();
  await set(path, content, fileStore);
  objectUrlsByPath.delete(path);
}

async function getFileUri(path: string) {
  const content = await get<Blob>(path, fileStore);
  if (!content) return null;
  const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(content);
  objectUrlsByPath.set(path, objectUrl);
  return objectUrl;
}

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function requestBlob({ url, headers, onProgress, signal }: FileDownload): Promise<Blob> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.onprogress = (event) => onProgress?.(event.loaded);
    request.onerror = () => reject(new Error(`Download of ${url} failed: network error`));
    request.onabort = () => reject(new Error(`Download of ${url} was aborted`));
    request.onload = () => {
      if (request.status >= 200 && request.status < 300) resolve(request.response);
      else reject(new Error(`Download of ${url} failed: response has status ${request.status}`));
    };
    signal?.addEventListener('abort', () => request.abort());
    request.send();
  });
}

export const files: FilesPort = {
  async importPhoto(image, path) {
    const response = await fetch(image.uri);
    const bitmap = await createImageBitmap(await response.blob());
    const { width, height } = getStoredPhotoSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    await writeFile(
      path,
      await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
    );
  },
  getFileUri,
  async getUploadPart(path) {
    const content = await get<Blob>(path, fileStore);
    if (!content) throw new Error(`File ${path} does not exist`);
    return new File([content], getFileName(path), { type: content.type });
  },
  async downloadFile(request) {
    const content = await requestBlob(request);
    const { path, expectedSizeBytes = content.size } = request;
    if (content.size !== expectedSizeBytes) {
      throw new Error(`Download has ${content.size} bytes, expected ${expectedSizeBytes}`);
    }
    await writeFile(path, content);
  },
  writeTextFile: (path, text) => writeFile(path, new Blob([text])),
  async deletePath(path) {
    const matchingPaths = (await keys<string>(fileStore)).filter(
      (storedPath) => storedPath === path || storedPath.startsWith(`${path}/`),
    );
    await delMany(matchingPaths, fileStore);
  },
};

async function startBrowserDownload(path: string) {
  const uri = await getFileUri(path);
  if (uri === null) throw new Error(`File ${path} does not exist`);
  const link = document.createElement('a');
  link.href = uri;
  link.download = getFileName(path);
  link.click();
}

/** Simulates a user who leaves the app, grants every permission and returns. */
async function simulateSettingsVisit() {
  updateState({ isForeground: false });
  updateState({
    locationAccess: 'granted',
    backgroundPermission: 'granted',
    cameraPermission: 'granted',
    isForeground: true,
  });
}

export const opener: OpenerPort = {
  openFile: startBrowserDownload,
  shareFile: startBrowserDownload,
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  openAppSettings: simulateSettingsVisit,
  openLocationSettings: simulateSettingsVisit,
};

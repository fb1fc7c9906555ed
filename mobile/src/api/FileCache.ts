import { API_TIMEOUT_MS, type DownloadRequest } from '@swardline/core';
import type { FilesPort } from '../device/ports';

interface CachedFile {
  path: string;
  getRequest: () => Promise<DownloadRequest>;
  expectedSizeBytes?: number;
  onProgress?: (receivedBytes: number) => void;
}

/** Downloads each file once. Concurrent loads of one path share a download. */
export class FileCache {
  private readonly loadsByPath = new Map<string, Promise<string>>();

  constructor(private readonly files: FilesPort) {}

  /** Resolves to the local URI of `file`. */
  loadFile(file: CachedFile): Promise<string> {
    const load =
      this.loadsByPath.get(file.path) ??
      this.findOrDownloadFile(file).finally(() => this.loadsByPath.delete(file.path));
    this.loadsByPath.set(file.path, load);
    return load;
  }

  private async findOrDownloadFile(file: CachedFile): Promise<string> {
    const cachedUri = await this.files.getFileUri(file.path);
    if (cachedUri) return cachedUri;
    await this.downloadFile(file);
    const uri = await this.files.getFileUri(file.path);
    if (!uri) throw new Error(`No file at path ${file.path} after its download`);
    return uri;
  }

  /** Aborts after API_TIMEOUT_MS without progress. */
  private async downloadFile({ getRequest, onProgress, ...target }: CachedFile): Promise<void> {
    const request = await getRequest();
    const controller = new AbortController();
    const startTimer = () => setTimeout(() => controller.abort(), API_TIMEOUT_MS);
    let timer = startTimer();
    try {
      await this.files.downloadFile({
        ...request,
        ...target,
        signal: controller.signal,
        onProgress(receivedBytes) {
          clearTimeout(timer);
          timer = startTimer();
          onProgress?.(receivedBytes);
        },
      });
    } finally {
      clearTimeout(timer);
    }
  }
}

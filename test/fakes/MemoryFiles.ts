import axios from 'axios';
import type { FilesPort, TemporaryImage } from '@swardline/mobile/src/device/ports';

/** A phone's file system in memory. */
export class MemoryFiles implements FilesPort {
  /** By path relative to `documentDirectory`. */
  readonly contents = new Map<string, Buffer>();
  /** By URI. */
  private readonly temporaryImages = new Map<string, Buffer>();
  documentDirectory = 'file:///container-1/Documents';

  addTemporaryImage(content: Buffer): TemporaryImage {
    const uri = `file:///cache/${this.temporaryImages.size}.jpg`;
    this.temporaryImages.set(uri, content);
    return { uri };
  }

  readText(uri: string): string | undefined {
    return this.contents.get(uri.replace(`${this.documentDirectory}/`, ''))?.toString();
  }

  async importPhoto({ uri }: TemporaryImage, path: string) {
    const content = this.temporaryImages.get(uri);
    if (!content?.length) throw new Error(`Image at uri ${uri} is missing or empty`);
    this.contents.set(path, content);
  }

  async getFileUri(path: string) {
    return this.contents.has(path) ? `${this.documentDirectory}/${path}` : null;
  }

  async getUploadPart(path: string) {
    const content = this.contents.get(path);
    if (!content) throw new Error(`No file at path ${path}`);
    return new File([new Uint8Array(content)], 'photo.jpg', { type: 'image/jpeg' });
  }

  async downloadFile({
    url,
    headers,
    path,
    signal,
    onProgress,
  }: Parameters<FilesPort['downloadFile']>[0]) {
    const { data } = await axios.get<Buffer>(url, { headers, signal, responseType: 'arraybuffer' });
    onProgress?.(data.length);
    this.contents.set(path, data);
  }

  async writeTextFile(path: string, text: string) {
    this.contents.set(path, Buffer.from(text));
  }

  async deletePath(path: string) {
    for (const storedPath of this.contents.keys()) {
      if (storedPath === path || storedPath.startsWith(`${path}/`))
        this.contents.delete(storedPath);
    }
  }
}

import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, crc32, createDeflateRaw } from 'node:zlib';
import { Zip, type ZipInputFile } from 'fflate';

const CHUNK_ROW_COUNT = 500;
const DEFLATE_METHOD = 8;
/** Large enough that zlib compresses one chunk on its thread while the next is generated. */
const BUFFER_BYTES = 1024 * 1024;
const DEFLATE_OPTIONS = {
  level: constants.Z_BEST_SPEED,
  chunkSize: BUFFER_BYTES,
  highWaterMark: BUFFER_BYTES,
};

/** A generator here keeps a large file out of memory, and lets other requests run between chunks. */
export type FileChunks = Iterable<Buffer | string>;

async function addFile(zip: Zip, filename: string, chunks: FileChunks): Promise<void> {
  const file: ZipInputFile = { filename, size: 0, crc: 0, compression: DEFLATE_METHOD };

  function* measureChunks() {
    for (const chunk of chunks) {
      file.size += Buffer.byteLength(chunk);
      file.crc = crc32(chunk, file.crc);
      yield chunk;
    }
  }

  const compressedData = await pipeline(measureChunks, createDeflateRaw(DEFLATE_OPTIONS), buffer);
  zip.add(file);
  file.ondata?.(null, compressedData, true);
}

/** Compresses with zlib, which is twice as fast as fflate's own deflate. */
export async function createZip(files: Record<string, FileChunks>): Promise<Buffer> {
  const zipChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    zipChunks.push(chunk);
  });
  for (const [filename, chunks] of Object.entries(files)) await addFile(zip, filename, chunks);
  zip.end();
  return Buffer.concat(zipChunks);
}

export function* splitIntoChunks<Row>(rows: readonly Row[]) {
  for (let startIndex = 0; startIndex < rows.length; startIndex += CHUNK_ROW_COUNT) {
    yield rows.slice(startIndex, startIndex + CHUNK_ROW_COUNT);
  }
}

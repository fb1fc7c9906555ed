import type { FastifyReply } from 'fastify';
import type { MediaStore } from './mediaStore';

/** Compression would remove Content-Length, which clients need for download progress. */
export const MEDIA_ROUTE_OPTIONS = { compress: false } as const;

export async function sendMediaFile(
  reply: FastifyReply,
  media: MediaStore,
  key: string,
  headers: Record<string, string>,
): Promise<void> {
  const { stream, sizeBytes } = await media.openFile(key);
  await reply
    .headers({
      ...headers,
      'content-length': sizeBytes,
      'content-security-policy': "default-src 'none'; sandbox",
    })
    .send(stream);
}

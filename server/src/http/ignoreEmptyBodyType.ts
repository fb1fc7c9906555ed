import type { FastifyRequest } from 'fastify';

/** Many HTTP clients send a Content-Type even without a body, which Fastify would fail to parse. */
export async function ignoreEmptyBodyType({ headers }: FastifyRequest): Promise<void> {
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) {
    delete headers['content-type'];
  }
}

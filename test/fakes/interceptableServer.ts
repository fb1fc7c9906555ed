import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type OutgoingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { API_ERROR_STATUSES, type ApiErrorCode } from '@swardline/core';

export interface HttpRequest {
  method: string;
  url: URL;
  /** The method and path, such as "POST /sync/push". */
  route: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** Null closes the connection without a response. */
export type HttpResponse = {
  status: number;
  headers: OutgoingHttpHeaders;
  body: Buffer | string;
} | null;

export type Interceptor = (
  request: HttpRequest,
  forwardRequest: () => Promise<HttpResponse>,
) => Promise<HttpResponse>;

export function createJsonResponse(body: unknown, status = 200): HttpResponse {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

export function createErrorResponse(code: ApiErrorCode, message: string): HttpResponse {
  return createJsonResponse({ code, message }, API_ERROR_STATUSES[code]);
}

export const FAULTS = {
  none: (_request, forwardRequest) => forwardRequest(),
  lostRequest: async () => null,
  lostResponse: (_request, forwardRequest) => forwardRequest().then(() => null),
  serverError: async () => createErrorResponse('server_error', 'The server failed.'),
  captivePortal: async () => ({
    status: 200,
    headers: { 'content-type': 'text/html' },
    body: '<html>Accept the terms to use this Wi-Fi</html>',
  }),
} satisfies Record<string, Interceptor>;

/** Serves `handleRequest` on a free loopback port, behind an interceptor that tests replace. */
export async function startInterceptableServer(
  handleRequest: (request: HttpRequest) => Promise<HttpResponse>,
) {
  let interceptor: Interceptor = FAULTS.none;
  const requests: HttpRequest[] = [];

  const server = createServer(async (incoming, outgoing) => {
    const { method, headers } = incoming;
    const url = new URL(incoming.url, 'http://127.0.0.1');
    const body = await buffer(incoming);
    const request = { method, url, route: `${method} ${url.pathname}`, headers, body };
    requests.push(request);
    const response = await interceptor(request, () => handleRequest(request));
    if (response) outgoing.writeHead(response.status, response.headers).end(response.body);
    else outgoing.destroy();
  });
  // Closing an idle connection would race with its reuse and add a fault that no test asked for.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Applies `newInterceptor` to `route`, or to every request without it. */
  function setInterceptor(newInterceptor: Interceptor, route?: string) {
    interceptor = (request, forwardRequest) =>
      route === undefined || request.route === route
        ? newInterceptor(request, forwardRequest)
        : forwardRequest();
  }

  /** Resolves, once the next `route` request is handled, to a function that sends its response. */
  function delayNextResponse(route: string) {
    return new Promise<() => void>((resolveHandled) => {
      setInterceptor(async (_request, forwardRequest) => {
        setInterceptor(FAULTS.none);
        const response = await forwardRequest();
        await new Promise<void>((sendResponse) => resolveHandled(sendResponse));
        return response;
      }, route);
    });
  }

  async function stop() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, requests, setInterceptor, delayNextResponse, stop };
}

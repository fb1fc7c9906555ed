import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Random } from '../../dev/random';
import { FAULTS, startInterceptableServer } from '../fakes/interceptableServer';

const FAULT_PROBABILITY = 0.12;
const INJECTED_FAULTS = [
  'lostRequest',
  'lostResponse',
  'lostResponse',
  'serverError',
  'captivePortal',
];

/** Forwards each request to a random one of `serverUrls`, and fails some until told to stop. */
export async function startFaultProxy(serverUrls: string[], random: Random) {
  const proxy = await startInterceptableServer(async ({ method, url, headers, body }) => {
    const target = random.pickItem(serverUrls) + url.pathname + url.search;
    const [response] = await once(sendRequest(target, { method, headers }).end(body), 'response');
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  });

  return {
    url: proxy.url,
    stop: proxy.stop,
    disableFaults: () => proxy.setInterceptor(FAULTS.none),
    enableFaults: () =>
      proxy.setInterceptor((request, forwardRequest) => {
        const name = random.nextBoolean(FAULT_PROBABILITY)
          ? random.pickItem(INJECTED_FAULTS)
          : 'none';
        return FAULTS[name](request, forwardRequest);
      }),
  };
}

import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { FastifyReply, FastifyRequest } from 'fastify';

const MAP_TILES_ORIGIN = 'https://tile.googleapis.com';
const MAP_LOGO_ORIGIN = 'https://maps.gstatic.com';

export function createHelmetOptions(publicUrl: string): FastifyHelmetOptions {
  const isHttps = publicUrl.startsWith('https:');
  return {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'blob:', 'data:', MAP_TILES_ORIGIN, MAP_LOGO_ORIGIN],
        connectSrc: ["'self'", MAP_TILES_ORIGIN],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
    referrerPolicy: { policy: 'no-referrer' },
    // Browsers ignore these on plain HTTP, and log an error for some of them.
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
  };
}

/** A route whose response may be cached overrides Cache-Control. */
export async function addPrivacyHeaders(
  _request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' });
}

import { shareLinkSchema } from '../../entities';
import { mapConfigSchema, sharedPageSchema, shareLinkListSchema } from '../schemas/sharing';
import { expectJson, expectNoContent, type SendRequest } from '../transport';

export function createSharingEndpoints(send: SendRequest, sendPublic: SendRequest) {
  return {
    listShareLinks: (projectId: string) =>
      send({
        method: 'GET',
        path: `/projects/${projectId}/share-links`,
        parse: expectJson(shareLinkListSchema),
      }).then(({ shareLinks }) => shareLinks),

    createShareLink: (projectId: string) =>
      send({
        method: 'POST',
        path: `/projects/${projectId}/share-links`,
        parse: expectJson(shareLinkSchema),
      }),

    revokeShareLink: (shareLinkId: string) =>
      send({ method: 'DELETE', path: `/share-links/${shareLinkId}`, parse: expectNoContent }),

    /** Throws `link_revoked` for a revoked or unknown token. */
    getSharedPage: (token: string, after?: string) =>
      sendPublic({
        method: 'GET',
        path: `/shared/${encodeURIComponent(token)}`,
        query: { after },
        parse: expectJson(sharedPageSchema),
      }),

    getMapConfig: () =>
      sendPublic({ method: 'GET', path: '/map-config', parse: expectJson(mapConfigSchema) }),
  };
}

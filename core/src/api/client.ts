import { createAccountEndpoints } from './endpoints/accounts';
import { createMediaEndpoints, type DownloadRequest } from './endpoints/media';
import { createProjectEndpoints } from './endpoints/projects';
import { createSharingEndpoints } from './endpoints/sharing';
import { createSyncEndpoints } from './endpoints/sync';
import { createSessionManager, type SessionOptions } from './sessionManager';
import { createTransport, type TransportOptions } from './transport';

export type ApiClient = ReturnType<typeof createApiClient>;

/** A failed call rejects with an ApiError. An error from the token store passes through as it is. */
export function createApiClient(options: TransportOptions & SessionOptions) {
  const baseUrl = options.baseUrl.replace(/\/$/, '');
  const sendPublic = createTransport(options);
  const { send, login, logout, getCurrentUser, getVerifiedHeaders } = createSessionManager(
    sendPublic,
    options,
  );

  async function authorizeDownload(path: string): Promise<DownloadRequest> {
    return { url: baseUrl + path, headers: await getVerifiedHeaders() };
  }

  return {
    login,
    logout,
    getCurrentUser,
    forgotPasswordUrl: `${baseUrl}/office/forgot-password`,
    ...createAccountEndpoints(send, sendPublic),
    ...createProjectEndpoints(send),
    ...createSyncEndpoints(send),
    ...createMediaEndpoints(send, authorizeDownload),
    ...createSharingEndpoints(send, sendPublic),
  };
}

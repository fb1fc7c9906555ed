import type { BrowserContextOptions } from '@playwright/test';
import type { Session } from '@swardline/core';

/** Describes a desktop browser that is signed in to the office at `serverUrl`. */
export function createOfficeContextOptions(
  serverUrl: string,
  session: Session,
): BrowserContextOptions {
  const localStorage = [{ name: 'swardline.session', value: JSON.stringify(session) }];
  return {
    viewport: { width: 1280, height: 800 },
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
  };
}

import { test as baseTest, expect } from '@playwright/test';
import { createDatabase } from '@swardline/server/db/database';
import { SIMULATOR_STORAGE_KEY } from '../../../dev/phone/simulator/state';
import { createTestFirm } from '../../support/testFirm';
import { openProject, signIn } from './phone';

export { expect };

const PHONE_CONTEXT = { viewport: { width: 360, height: 640 }, hasTouch: true };
const DESKTOP_CONTEXT = { viewport: { width: 1280, height: 800 } };

/** Chromium itself logs every failed request, including those that a test provokes. */
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

export const test = baseTest.extend({
  urls: [JSON.parse(process.env.STACK_URLS ?? '{}'), { scope: 'worker' }],

  db: [
    async ({ urls }, provide) => {
      const db = createDatabase(urls.databaseUrl, 2);
      await provide(db);
      await db.destroy();
    },
    { scope: 'worker' },
  ],

  /** A new firm with a manager and one empty project. */
  async firm({ db, urls }, provide) {
    await provide(await createTestFirm({ db, url: urls.serverUrl }));
  },

  /** A field worker who is a member of `firm.project`. */
  async fieldWorker({ firm }, provide) {
    await provide(await firm.addUser());
  },

  /** Opens `url` in a new browser profile. A console error or warning there fails the test. */
  async openPage({ browser, urls }, provide) {
    const contexts = [];
    const consoleProblems = [];
    await provide(async (url, contextOptions = DESKTOP_CONTEXT) => {
      const context = await browser.newContext({ baseURL: urls.serverUrl, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (webError) => consoleProblems.push(webError.error().stack));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !message.text().startsWith(FAILED_REQUEST_PREFIX))
          consoleProblems.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },

  /** Starts the app on a new phone, signed out, with an optional initial simulator state. */
  async openPhone({ openPage, urls }, provide) {
    await provide((simulatorState = {}) => {
      const localStorage = [{ name: SIMULATOR_STORAGE_KEY, value: JSON.stringify(simulatorState) }];
      const storageState = { cookies: [], origins: [{ origin: urls.phoneUrl, localStorage }] };
      return openPage(urls.phoneUrl, { ...PHONE_CONTEXT, storageState });
    });
  },

  /** The phone of `fieldWorker`, showing the map of `firm.project`. */
  async phone({ openPhone, firm, fieldWorker }, provide) {
    const page = await openPhone();
    await signIn(page, fieldWorker.credentials);
    await openProject(page, firm.project);
    await provide(page);
  },
});

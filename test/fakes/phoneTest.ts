import { attachPhotos, importPhoto } from '@swardline/mobile/src/store/photos';
import type { ProjectStore } from '@swardline/mobile/src/store/ProjectStore';
import { saveRecord } from '@swardline/mobile/src/store/records/editRecords';
import { getUnsentItems } from '@swardline/mobile/src/sync/unsentItems';
import { test as baseTest, vi } from 'vitest';
import { FakePhone } from './FakePhone';
import { startFakeServer } from './fakeServer';
import { createTreeInput } from './recordInputs';

/** A FakePhone with shorthands for work in one project. */
class ProjectPhone extends FakePhone {
  constructor(
    baseUrl: string,
    readonly projectId: string,
    readonly account,
  ) {
    super(baseUrl);
  }

  get project(): ProjectStore {
    return this.userStore.getProject(this.projectId);
  }

  async restartApp(): Promise<void> {
    await this.launchApp();
    await this.userStore.openProject(this.projectId);
  }

  getRecord(kind, id) {
    return this.project.getVisibleRecord(kind, id);
  }

  getUnsentItems() {
    return getUnsentItems(this.project);
  }

  /** Resolves to the stored record. */
  async createRecord(kind, input) {
    await saveRecord(this.project, kind, input, null);
    return this.getRecord(kind, input.id);
  }

  createTree(overrides = {}) {
    return this.createRecord('asset', createTreeInput(overrides));
  }

  async createTrees(treeCount: number) {
    const trees = [];
    for (let index = 0; index < treeCount; index++) trees.push(await this.createTree());
    return trees;
  }

  async editTree(openedVersion, changes) {
    await saveRecord(this.project, 'asset', { ...openedVersion, ...changes }, openedVersion);
    return this.getRecord('asset', openedVersion.id);
  }

  async addPhoto(assetId: string, content = 'photo content') {
    const image = this.files.addTemporaryImage(Buffer.from(content));
    const photo = await importPhoto(this.project, image);
    await attachPhotos(this.project, [photo], { assetId });
    return this.project.getEntry('photo', photo.id).record;
  }
}

async function providePhone(server, projectId, role, provide) {
  const phone = new ProjectPhone(server.url, projectId, server.addAccount(role));
  await phone.launchApp();
  await phone.auth.signIn(phone.account.credentials);
  await phone.syncNow();
  await phone.userStore.openProject(projectId);
  await provide(phone);
  phone.killApp();
}

/** Lets a test skip request timeouts and backoff delays, while requests still use real sockets. */
export function enableFakeTimeouts(): void {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
}

/** Returns the changes of each push that `server` received. */
export function getPushedBatches(server) {
  return server.requests
    .filter(({ route }) => route === 'POST /sync/push')
    .map(({ body }) => JSON.parse(body).changes);
}

/** `phone` is a field worker's and `managerPhone` a manager's. Both have the project open. */
export const test = baseTest.extend({
  server: async ({ onTestFinished }, provide) => {
    onTestFinished(() => void vi.useRealTimers());
    const server = await startFakeServer();
    await provide(server);
    await server.stop();
  },
  projectId: ({ server }, provide) => provide(server.addProject().id),
  phone: ({ server, projectId }, provide) => providePhone(server, projectId, 'field', provide),
  managerPhone: ({ server, projectId }, provide) =>
    providePhone(server, projectId, 'manager', provide),
  /** A tree that the server and both phones have. */
  sharedTree: async ({ phone, managerPhone }, provide) => {
    const { id } = await managerPhone.createTree({ notes: 'original' });
    await managerPhone.syncNow();
    await phone.syncNow();
    await provide(phone.getRecord('asset', id));
  },
});

import { clearFailures } from '@swardline/mobile/src/sync/unsentWork';
import { RECORD_KINDS } from '@swardline/core';
import type { Database } from '@swardline/server/db/database';
import type { Random } from '../../dev/random';
import { FakePhone } from '../fakes/FakePhone';
import type { Account } from './createSimulatedFirm';
import type { EditHistory } from './EditHistory';
import { SimulatedUser } from './SimulatedUser';

const CLOCK_ERRORS_MS = [0, -2_000, 2_000, -3_600_000, 3_600_000, -3e10, 3e10];

/** The relative frequency of each step. */
const STEP_WEIGHTS = {
  createRecord: 4,
  editRecord: 8,
  submitForm: 5,
  deleteRecord: 3,
  addPhoto: 2,
  startSync: 3,
  awaitSync: 5,
  toggleNetwork: 1,
  changeClock: 2,
  scheduleKill: 2,
  expireToken: 1,
  switchUser: 1,
  switchProject: 1,
};
const WEIGHTED_STEPS = Object.entries(STEP_WEIGHTS).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);

interface Environment {
  db: Database;
  baseUrl: string;
  accounts: Account[];
  projectIds: string[];
  history: EditHistory;
}

/** Drives one phone through random edits and device faults. */
export class SimulatedPhone {
  readonly usedAccounts = new Set<Account>();
  private readonly phone: FakePhone;
  private user: SimulatedUser | undefined;
  private projectId: string;

  constructor(
    private readonly environment: Environment,
    private account: Account,
    private readonly random: Random,
  ) {
    this.phone = new FakePhone(environment.baseUrl);
    this.projectId = environment.projectIds[0];
  }

  async runRandomStep(): Promise<void> {
    const { phone } = this;
    if (phone.isKilled) await phone.launchApp();
    try {
      if (phone.auth.getState().status !== 'signedIn') await this.signIn();
      else if (!phone.userStore.redux.getState().projects[this.projectId]) await phone.syncNow();
      else await this.runProjectStep();
    } catch (error) {
      const isExpected = phone.isKilled || phone.auth.getState().status !== 'signedIn';
      if (!isExpected) throw error;
    }
  }

  /** Restarts the app as `account`, retries all failures and syncs. Returns what it then holds. */
  async syncAccount(account: Account) {
    const { phone } = this;
    await this.stopApp();
    await phone.launchApp();
    if (phone.auth.getState().user?.id !== account.user.id) await phone.auth.signOut();
    this.account = account;
    await this.signIn();
    for (const project of phone.userStore.getProjects()) await clearFailures(project);
    await phone.syncNow();
    const hasSessionExpired = phone.secretValues.size === 0;
    if (hasSessionExpired) return this.syncAccount(account);

    const entries = [];
    for (const projectId of this.environment.projectIds) {
      const project = await phone.userStore.openProject(projectId);
      entries.push(...RECORD_KINDS.flatMap((kind) => project.getEntries(kind)));
    }
    return entries;
  }

  async stopApp(): Promise<void> {
    const { phone } = this;
    phone.setOnline(false);
    if (phone.auth.getState().status === 'signedIn') await phone.waitForSync();
    phone.killApp();
  }

  private signIn(): Promise<void> {
    this.usedAccounts.add(this.account);
    return this.phone.auth.signIn(this.account.credentials);
  }

  private async runProjectStep(): Promise<void> {
    const { environment, phone, random } = this;
    const { userStore } = phone;
    const project = await userStore.openProject(this.projectId);
    if (phone.auth.getState().status !== 'signedIn') return;
    if (this.user?.project !== project) {
      this.user = new SimulatedUser(phone, project, environment.history, random);
    }
    const steps = {
      createRecord: () => this.user.createRecord(),
      editRecord: () => this.user.editRecord(),
      submitForm: () => this.user.submitForm(),
      deleteRecord: () => this.user.deleteRecord(),
      addPhoto: () => this.user.addPhoto(),
      startSync: () => void phone.syncNow(),
      awaitSync: () => phone.syncNow(),
      toggleNetwork: () => phone.setOnline(!phone.getSyncStatus().isOnline),
      changeClock: () => (phone.clockErrorMs = random.pickItem(CLOCK_ERRORS_MS)),
      scheduleKill: () => (phone.remainingWriteCount = random.nextInt(1, 6)),
      expireToken: () => this.expireTokens(userStore.userId),
      switchProject: () => (this.projectId = random.pickItem(environment.projectIds)),
      switchUser: () => {
        this.account = random.pickItem(environment.accounts);
        return phone.auth.signOut();
      },
    };
    await steps[random.pickItem(WEIGHTED_STEPS)]();
  }

  /** Expires the user's access tokens on every phone, and sometimes the refresh tokens too. */
  private async expireTokens(userId: string): Promise<void> {
    const { db } = this.environment;
    const expiry = { expiresAt: new Date(0) };
    const sessions = db
      .selectFrom('sessions')
      .select('refreshTokenHash')
      .where('userId', '=', userId);
    await db
      .updateTable('accessTokens')
      .set(expiry)
      .where('refreshTokenHash', 'in', sessions)
      .execute();
    if (this.random.nextBoolean(0.25)) {
      await db.updateTable('sessions').set(expiry).where('userId', '=', userId).execute();
    }
  }
}

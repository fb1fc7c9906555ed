import { canDeleteRecord, RECORD_KINDS } from '@swardline/core';
import { attachPhotos, deletePhoto, importPhoto } from '@swardline/mobile/src/store/photos';
import { deleteRecord, saveRecord } from '@swardline/mobile/src/store/records/editRecords';
import type { Random } from '../../dev/random';
import { createJpeg } from '../fakes/createJpeg';
import type { FakePhone } from '../fakes/FakePhone';
import {
  createAreaInput,
  createMaintenanceInput,
  createMeterInput,
  createReadingInput,
  createTreeInput,
} from '../fakes/recordInputs';
import type { EditHistory } from './EditHistory';

const JPEG = await createJpeg();
const EDITABLE_KINDS = RECORD_KINDS.filter((kind) => kind !== 'photo');

/** Makes random edits in one project through the store's own actions, as the signed-in user. */
export class SimulatedUser {
  private openedEntry;

  constructor(
    private readonly phone: FakePhone,
    readonly project,
    private readonly history: EditHistory,
    private readonly random: Random,
  ) {}

  async createRecord() {
    const assetId = this.pickEntry(['asset'])?.record.id;
    const meterId = this.pickEntry(['meter'])?.record.id;
    const inputs = {
      asset: createTreeInput(),
      area: createAreaInput(),
      meter: createMeterInput(assetId),
      reading: meterId && createReadingInput(meterId),
      maintenance: assetId && createMaintenanceInput(assetId),
    };
    const kind = this.random.pickItem(EDITABLE_KINDS.filter((candidate) => inputs[candidate]));
    await this.saveEdit(kind, inputs[kind], undefined);
  }

  /** Editing a tombstone restores the record. */
  async editRecord() {
    const entry = this.pickEntry(EDITABLE_KINDS);
    if (entry) await this.saveEdit(entry.kind, entry.record, entry.record);
  }

  /** Saves the form that the previous call opened, and opens another. Pulls land in between. */
  async submitForm() {
    const entry = this.openedEntry;
    if (entry) await this.saveEdit(entry.kind, entry.record, entry.record);
    this.openedEntry = this.pickEntry(EDITABLE_KINDS);
  }

  async deleteRecord() {
    const { user } = this.phone.auth.getState();
    const entry = this.pickEntry(RECORD_KINDS.filter((kind) => canDeleteRecord(user, kind)));
    if (!entry || entry.record.deleted) return;
    const { kind, record } = entry;
    await this.trackEdit(kind, { ...record, deleted: true }, record, () =>
      kind === 'photo'
        ? deletePhoto(this.project, record)
        : deleteRecord(this.project, kind, record),
    );
  }

  async addPhoto() {
    const parent = this.pickEntry(['asset', 'reading']);
    if (!parent) return;
    const photo = await importPhoto(this.project, this.phone.files.addTemporaryImage(JPEG));
    await this.trackEdit('photo', photo, undefined, () =>
      attachPhotos(this.project, [photo], { [`${parent.kind}Id`]: parent.record.id }),
    );
  }

  private pickEntry(kinds) {
    const entries = kinds.flatMap((kind) => this.project.getEntries(kind));
    return entries.length > 0 ? this.random.pickItem(entries) : undefined;
  }

  private saveEdit(kind, input, openedVersion) {
    const record = this.history.markRecord(kind, input);
    return this.trackEdit(kind, record, openedVersion, () =>
      saveRecord(this.project, kind, record, openedVersion ?? null),
    );
  }

  private trackEdit(kind, record, openedVersion, save) {
    const { redux, userId } = this.project.userStore;
    const writer = { userId, name: redux.getState().device.deviceId };
    const localVersion = this.project.getEntry(kind, record.id)?.record;
    return this.history.trackEdit({ kind, record, writer, openedVersion, localVersion }, save);
  }
}

import {
  addVertex,
  createWalkFilter,
  filterWalkFixes,
  isAtVertexLimit,
  isFixFresh,
  MAX_FIX_AGE_MS,
  TaskQueue,
  type Fix,
  type WalkFilter,
} from '@swardline/core';
import type { ActiveWalk } from '../../../components/areas/useActiveWalk';
import type { AreaDraft } from '../../../components/areas/useAreaDraft';
import type { Ports, Unsubscribe } from '../../../device/ports';
import type { ShapeStore } from '../shape/shapeStore';

/** Limits the fixes that are read again each second while the user stands still. */
const MAX_BUFFERED_FIX_COUNT = 30;

export interface WalkState extends Pick<WalkFilter, 'skipReason' | 'hasGap'> {
  isRecording: boolean;
  /** Whether recording continues with the screen off, or why not. Null until known. */
  background: 'tracking' | 'disabled' | 'denied' | 'failed' | null;
}

interface WalkRecorderOptions {
  ports: Pick<Ports, 'backgroundLocation' | 'clock' | 'haptics'>;
  userId: string;
  projectId: string;
  isBackgroundGpsEnabled: boolean;
  shapeStore: ShapeStore;
  activeWalk: ActiveWalk;
  updateDraft: (changes: Partial<AreaDraft>) => Promise<void>;
  onError: (error: unknown) => void;
}

/** Runs auto-drop: turns live and background fixes into vertices of the draft. */
export class WalkRecorder {
  private readonly listeners = new Set<() => void>();
  /** The filter ignores a fix older than its latest, so no task may overtake a storage read. */
  private readonly queue = new TaskQueue();
  private filter: WalkFilter = createWalkFilter(0);
  private state: WalkState = {
    isRecording: false,
    background: null,
    skipReason: null,
    hasGap: false,
  };

  constructor(private readonly options: WalkRecorderOptions) {}

  getState = (): WalkState => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** A user has one buffer of background fixes, so a new walk discards those of another. */
  hasWalkInOtherProject(): boolean {
    const walkProjectId = this.options.activeWalk.getProjectId();
    return walkProjectId !== null && walkProjectId !== this.options.projectId;
  }

  /** Records the fixes after `sinceTimestampMs`. An earlier time recovers a killed walk. */
  startRecording(
    sinceTimestampMs = this.options.ports.clock.getTimeMs() - MAX_FIX_AGE_MS,
  ): Promise<void> {
    const { activeWalk, projectId, updateDraft } = this.options;
    this.updateState({ isRecording: true, background: null, skipReason: null, hasGap: false });
    return this.enqueueTask(async () => {
      this.filter = createWalkFilter(sinceTimestampMs);
      this.updateState({ background: await this.updateTracking().catch(() => 'failed' as const) });
      await Promise.all([
        updateDraft({ lastFixTimestampMs: sinceTimestampMs }),
        activeWalk.setProjectId(projectId),
      ]);
      await this.applyStoredFixes();
    });
  }

  /** Resolves once tracking has stopped and the shape includes every stored fix. */
  async pauseRecording(): Promise<void> {
    if (!this.state.isRecording) return this.queue.waitUntilIdle();
    this.updateState({ isRecording: false });
    await this.enqueueTask(async () => {
      await this.options.ports.backgroundLocation.stopTracking();
      await this.applyStoredFixes();
      await this.options.activeWalk.setProjectId(null);
    });
  }

  /** Applies the stored background fixes, then `liveFix`. */
  async recordFixes(liveFix: Fix | null): Promise<void> {
    if (!this.state.isRecording) return;
    const isFresh = liveFix !== null && isFixFresh(liveFix, this.options.ports.clock.getTimeMs());
    await this.enqueueTask(async () => {
      if (this.state.background === 'tracking') await this.applyStoredFixes();
      if (isFresh) await this.applyFixes([liveFix]);
    });
  }

  private async updateTracking(): Promise<WalkState['background']> {
    const { ports, isBackgroundGpsEnabled, userId } = this.options;
    const { backgroundLocation } = ports;
    if (isBackgroundGpsEnabled && (await backgroundLocation.getPermission()) === 'granted') {
      await backgroundLocation.startTracking(userId);
      return 'tracking';
    }
    await backgroundLocation.stopTracking();
    return isBackgroundGpsEnabled ? 'denied' : 'disabled';
  }

  private async applyStoredFixes(): Promise<void> {
    const { ports, userId } = this.options;
    await this.applyFixes(await ports.backgroundLocation.readFixes(userId));
  }

  private async applyFixes(fixes: Fix[]): Promise<void> {
    const { ports, shapeStore } = this.options;
    const lastVertex = shapeStore.getEditor().vertices.at(-1);
    const { filter, vertices } = filterWalkFixes(this.filter, fixes, lastVertex);
    this.filter = filter;
    this.updateState({ skipReason: filter.skipReason, hasGap: filter.hasGap });
    if (vertices.length > 0) {
      shapeStore.applyEdit((editor) => vertices.reduce(addVertex, editor));
      ports.haptics.playTick();
    }
    if (filter.skipReason === 'timeout' || isAtVertexLimit(shapeStore.getEditor())) {
      void this.pauseRecording();
    }
    if (vertices.length > 0 || fixes.length >= MAX_BUFFERED_FIX_COUNT) await this.storeProgress();
  }

  /** A background fix is deleted only after the draft that includes it is stored. */
  private async storeProgress(): Promise<void> {
    const { ports, shapeStore, updateDraft, userId } = this.options;
    const lastFixTimestampMs = this.filter.lastTimestampMs;
    await updateDraft({ vertices: shapeStore.getEditor().vertices, lastFixTimestampMs });
    await ports.backgroundLocation.deleteFixes(userId, lastFixTimestampMs);
  }

  private enqueueTask(task: () => Promise<void>): Promise<void> {
    return this.queue.runTask(task).catch(this.options.onError);
  }

  private updateState(changes: Partial<WalkState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}

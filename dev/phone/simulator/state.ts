import type { LatLng } from '@swardline/core';
import type { LocationAccess, PermissionStatus } from '@swardline/mobile/src/device/ports';

/** The localStorage key of the state. The value is the JSON of a partial SimulatorState. */
export const SIMULATOR_STORAGE_KEY = 'swardline.simulator';

export const DEMO_SITE_POSITION: LatLng = { lat: 33.6846, lng: -117.8265 };

export interface SimulatorState {
  position: LatLng;
  accuracyM: number | null;
  /** `stale`: every fix is one minute old. `paused`: there are no fixes. */
  gps: 'live' | 'stale' | 'paused';
  /** The remaining waypoints. `position` follows them at walking speed. */
  route: LatLng[];
  /** Relative to true north. */
  headingDeg: number;
  orientation: 'flat' | 'upright';
  compass: 'good' | 'disturbed' | 'missing';
  /** An `undetermined` permission becomes `granted` when the app requests it. */
  locationAccess: LocationAccess;
  backgroundPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  isAirplaneMode: boolean;
  isForeground: boolean;
  isDiskFull: boolean;
  isCameraFileEmpty: boolean;
  clockOffsetMs: number;
  /** Set by the app while background tracking runs. Like the service, it survives a restart. */
  trackedUserId: string | null;
}

export const DEFAULT_SIMULATOR_STATE: SimulatorState = {
  position: DEMO_SITE_POSITION,
  accuracyM: 4,
  gps: 'live',
  route: [],
  headingDeg: 0,
  orientation: 'flat',
  compass: 'good',
  locationAccess: 'granted',
  backgroundPermission: 'granted',
  cameraPermission: 'granted',
  isAirplaneMode: false,
  isForeground: true,
  isDiskFull: false,
  isCameraFileEmpty: false,
  clockOffsetMs: 0,
  trackedUserId: null,
};

/** The app's use of the hardware since it started. */
export interface DeviceUsage {
  gpsWatchCount: number;
  wakeLockCount: number;
}

export interface SimulatorControls {
  getState(): SimulatorState;
  /** Also emits a fix when `changes` has `position`, `accuracyM` or `gps`. */
  setState(changes: Partial<SimulatorState>): void;
  emitFix(): void;
  /** Walks through `waypoints` without delay. Each fix advances the device clock by one second. */
  walkRoute(waypoints: LatLng[]): Promise<void>;
  getUsage(): DeviceUsage;
  /** Calls `listener` after each change of the state or the usage. */
  subscribe(listener: () => void): () => void;
}

declare global {
  interface Window {
    simulator: SimulatorControls;
  }
}

import type { CompassSample, DownloadRequest, Fix, UploadFile } from '@swardline/core';
import type { ComponentType, Ref } from 'react';
import type { MapPort } from './mapPort';

export type Unsubscribe = () => void;

/** `undetermined`: the system prompt can be shown. `denied`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** `approximate`: granted without precise location. `disabled`: location services are off. */
export type LocationAccess = PermissionStatus | 'approximate' | 'disabled';

export interface LocationPort {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Emits about one fix a second, unfiltered. A fix may be cached, so callers check its age. */
  watchFixes(listener: (fix: Fix) => void): Unsubscribe;
}

/** Records fixes to persistent storage while the screen is off or the app is not running. */
export interface BackgroundLocationPort {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Must be called in the foreground. Fixes are stored for `userId` only. */
  startTracking(userId: string): Promise<void>;
  /** Does nothing when tracking is not running. */
  stopTracking(): Promise<void>;
  /** The result may be unordered and may contain duplicates. */
  readFixes(userId: string): Promise<Fix[]>;
  /** Deletes the stored fixes whose `timestampMs` is at most `throughTimestampMs`. */
  deleteFixes(userId: string, throughTimestampMs: number): Promise<void>;
}

export interface CompassPort {
  /** Never emits on a device without a magnetometer. */
  watchSamples(listener: (sample: CompassSample) => void): Unsubscribe;
}

/** An image in a cache that the system may clear. `FilesPort.importPhoto` makes it permanent. */
export interface TemporaryImage {
  uri: string;
}

export interface CameraHandle {
  takePhoto(): Promise<TemporaryImage>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface CameraPort {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The viewfinder. Fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
}

export interface PhotoPickerPort {
  /** Resolves to an empty array when the user cancels. */
  pickImages(): Promise<TemporaryImage[]>;
  /** Returns, once, the selection of a picker that was open when Android killed the app. */
  getPendingImages(): Promise<TemporaryImage[]>;
}

export interface FileDownload extends DownloadRequest {
  path: string;
  expectedSizeBytes?: number;
  onProgress?: (receivedBytes: number) => void;
  signal?: AbortSignal;
}

/** Every `path` is relative to the document directory, whose absolute path changes on update. */
export interface FilesPort {
  /** Moves `image` to `path` as an upright JPEG of at most 2,048 px. Rejects an empty source. */
  importPhoto(image: TemporaryImage, path: string): Promise<void>;
  /** Resolves to a URI for an Image source, or null when the file does not exist. */
  getFileUri(path: string): Promise<string | null>;
  getUploadPart(path: string): Promise<UploadFile>;
  /** Rejects on a non-2xx response or a size mismatch, and leaves no partial file. */
  downloadFile(download: FileDownload): Promise<void>;
  writeTextFile(path: string, text: string): Promise<void>;
  /** Deletes a file, or a directory recursively. Does nothing when `path` does not exist. */
  deletePath(path: string): Promise<void>;
}

/** Passes content to other apps. */
export interface OpenerPort {
  openFile(path: string, mimeType: string): Promise<void>;
  shareFile(path: string, mimeType: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the device-wide location switch, or the nearest page that the platform allows. */
  openLocationSettings(): Promise<void>;
}

export interface SecretsPort {
  /** Resolves to null when `key` is absent. Rejects when the keychain is unreadable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A subset of AsyncStorage. Only a single-key write is atomic. */
export interface StoragePort {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface NetworkPort {
  /** Emits the current state after subscription, then every change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStatePort {
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface DatePickerPort {
  /** A modal picker that is open while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}

export interface HapticsPort {
  playTick(): void;
  playSuccess(): void;
}

export interface KeepAwakePort {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}

export interface IdsPort {
  createUuid(): string;
}

export interface ClockPort {
  /** The device's Unix time, which may be wrong. */
  getTimeMs(): number;
}

export interface ApiPort {
  baseUrl: string;
}

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Ports {
  api: ApiPort;
  appState: AppStatePort;
  backgroundLocation: BackgroundLocationPort;
  camera: CameraPort;
  clock: ClockPort;
  compass: CompassPort;
  datePicker: DatePickerPort;
  files: FilesPort;
  haptics: HapticsPort;
  ids: IdsPort;
  keepAwake: KeepAwakePort;
  location: LocationPort;
  map: MapPort;
  network: NetworkPort;
  opener: OpenerPort;
  photoPicker: PhotoPickerPort;
  secrets: SecretsPort;
  storage: StoragePort;
}

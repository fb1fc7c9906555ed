import { createShapeEditor, LIMITS } from '@swardline/core';
import { expect, test, vi } from 'vitest';
import { createLimitedStorage } from '../../../../../dev/phone/ports/limitedStorage';
import {
  createFixes,
  parseOffsets,
  parsePositions,
} from '../../../../../test/support/simulateWalk';
import { createFixBuffer } from '../../../device/fixBuffer';
import { createShapeStore } from '../shape/shapeStore';
import { WalkRecorder } from './WalkRecorder';

const USER_ID = 'user-1';
/** Each fix is far enough from the previous one to become a vertex. */
const FIXES = createFixes(parseOffsets('0,0 6,0 12,0 18,0'));

function createRecorder({ vertices = [], isBackgroundGpsEnabled = true } = {}) {
  const backgroundLocation = {
    ...createFixBuffer(createLimitedStorage(new Map())),
    getPermission: vi.fn(async () => 'granted'),
    startTracking: vi.fn(),
    stopTracking: vi.fn(),
  };
  const ports = {
    backgroundLocation,
    clock: { getTimeMs: vi.fn(() => 4000) },
    haptics: { playTick: vi.fn() },
  };
  const options = {
    ports,
    userId: USER_ID,
    projectId: 'project-1',
    isBackgroundGpsEnabled,
    shapeStore: createShapeStore(createShapeEditor(vertices)),
    activeWalk: { setProjectId: vi.fn() },
    updateDraft: vi.fn(),
    onError: vi.fn(),
  };
  const getLongitudes = () => options.shapeStore.getEditor().vertices.map(({ lng }) => lng);
  return { ...options, ...ports, getLongitudes, recorder: new WalkRecorder(options) };
}

test('background fixes are applied before a later live fix', async () => {
  const { recorder, backgroundLocation, getLongitudes } = createRecorder();
  await recorder.startRecording();
  await backgroundLocation.appendFixes(USER_ID, FIXES.slice(0, 2));
  await Promise.all([recorder.recordFixes(FIXES[2]), recorder.recordFixes(FIXES[3])]);
  expect(getLongitudes()).toEqual(FIXES.map(({ lng }) => lng));
});

test('a stale live fix adds no vertex', async () => {
  const { recorder, clock, getLongitudes } = createRecorder();
  await recorder.startRecording();
  clock.getTimeMs.mockReturnValue(60_000);
  await recorder.recordFixes(FIXES[0]);
  expect(getLongitudes()).toEqual([]);
});

test('pausing applies the fixes that are still in storage', async () => {
  const { recorder, backgroundLocation, getLongitudes } = createRecorder();
  await recorder.startRecording();
  await backgroundLocation.appendFixes(USER_ID, FIXES);
  await recorder.pauseRecording();
  expect(getLongitudes()).toHaveLength(FIXES.length);
});

test('a recovered walk skips the stored fixes that its draft already includes', async () => {
  const { recorder, backgroundLocation, getLongitudes } = createRecorder();
  await backgroundLocation.appendFixes(USER_ID, FIXES);
  await recorder.startRecording(FIXES[1].timestampMs);
  expect(getLongitudes()).toEqual([FIXES[2].lng, FIXES[3].lng]);
});

test('background fixes are deleted once their vertices are stored', async () => {
  const { recorder, backgroundLocation } = createRecorder();
  await backgroundLocation.appendFixes(USER_ID, FIXES);
  await recorder.startRecording();
  expect(await backgroundLocation.readFixes(USER_ID)).toEqual([]);
});

test('background fixes are kept when the draft cannot be stored', async () => {
  const { recorder, backgroundLocation, updateDraft, onError } = createRecorder();
  await recorder.startRecording();
  await backgroundLocation.appendFixes(USER_ID, FIXES);
  updateDraft.mockRejectedValue(new Error('disk full'));
  await recorder.recordFixes(null);
  expect(onError).toHaveBeenCalledWith(new Error('disk full'));
  expect(await backgroundLocation.readFixes(USER_ID)).toEqual(FIXES);
});

test('a walk that is recovered a day later pauses without adding a vertex', async () => {
  const { recorder, clock, getLongitudes } = createRecorder();
  const nextDayMs = 86_400_000;
  clock.getTimeMs.mockReturnValue(nextDayMs);
  await recorder.startRecording(0);
  await recorder.recordFixes({ ...FIXES[0], timestampMs: nextDayMs });
  expect(recorder.getState()).toMatchObject({ isRecording: false, skipReason: 'timeout' });
  expect(getLongitudes()).toEqual([]);
});

test('the walk pauses at the vertex limit', async () => {
  const vertices = Array(LIMITS.areaVertexCount - 1).fill(parsePositions('-50,0')[0]);
  const { recorder } = createRecorder({ vertices });
  await recorder.startRecording();
  await recorder.recordFixes(FIXES[0]);
  expect(recorder.getState().isRecording).toBe(false);
});

test('a recovered walk stops tracking when the setting was turned off meanwhile', async () => {
  const { recorder, backgroundLocation } = createRecorder({ isBackgroundGpsEnabled: false });
  await recorder.startRecording(0);
  expect(backgroundLocation.startTracking).not.toHaveBeenCalled();
  expect(backgroundLocation.stopTracking).toHaveBeenCalled();
});

test('live fixes are recorded when background tracking fails to start', async () => {
  const { recorder, backgroundLocation, getLongitudes } = createRecorder();
  backgroundLocation.startTracking.mockRejectedValue(new Error('service refused'));
  await recorder.startRecording();
  await recorder.recordFixes(FIXES[0]);
  expect(recorder.getState().background).toBe('failed');
  expect(getLongitudes()).toHaveLength(1);
});

test('each live vertex plays one haptic tick', async () => {
  const { recorder, haptics } = createRecorder();
  await recorder.startRecording();
  for (const fix of createFixes(parseOffsets('0,0 3,0 6,0'))) await recorder.recordFixes(fix);
  expect(haptics.playTick).toHaveBeenCalledTimes(2);
});

test('background fixes do not accumulate while the user stands still', async () => {
  const { recorder, backgroundLocation } = createRecorder({ vertices: parsePositions('0,0') });
  await recorder.startRecording();
  await backgroundLocation.appendFixes(USER_ID, createFixes(Array(60).fill([0, 0])));
  await recorder.recordFixes(null);
  expect(await backgroundLocation.readFixes(USER_ID)).toEqual([]);
});

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SyncProgress {
  phase: 'push' | 'pull' | 'upload';
  projectId: string;
  completedCount: number;
  totalCount: number;
}

export interface SyncStatus {
  isOnline: boolean;
  isRunning: boolean;
  progress: SyncProgress | null;
  uploadingPhotoId: string | null;
  /** Why the last run failed, or null when it succeeded. */
  errorMessage: string | null;
}

const initialState: SyncStatus = {
  isOnline: true,
  isRunning: false,
  progress: null,
  uploadingPhotoId: null,
  errorMessage: null,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncStatusChanged(state, action: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { syncStatusChanged } = syncStatusSlice.actions;

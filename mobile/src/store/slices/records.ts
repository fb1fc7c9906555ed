import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordKind } from '@swardline/core';
import type { Chunk } from '../records/recordEntry';

export type ProjectChunks = { readonly [Kind in RecordKind]: readonly Chunk<Kind>[] };

/** Holds only loaded projects, and only what storage already holds. */
const initialState: Readonly<Record<string, ProjectChunks>> = {};

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    chunksChanged(state, action: PayloadAction<{ projectId: string; chunks: ProjectChunks }>) {
      // Immer traverses every new object unless it is frozen.
      return { ...state, [action.payload.projectId]: Object.freeze(action.payload.chunks) };
    },
    chunksUnloaded(state, { payload: projectId }: PayloadAction<string>) {
      delete state[projectId];
    },
  },
});

export const { chunksChanged, chunksUnloaded } = recordsSlice.actions;

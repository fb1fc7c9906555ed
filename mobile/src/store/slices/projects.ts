import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Project, RecordRef } from '@swardline/core';

/** A record that another device deleted before this phone's reading or photo for it arrived. */
export interface DeletedParent extends RecordRef {
  name: string;
}

export interface ProjectState {
  project: Project;
  cursor: string | null;
  /** The server epoch that `cursor` belongs to. */
  epoch: string | null;
  /** Server time of the last pull that reached the last page. Null until the first one does. */
  lastSyncTimeMs: number | null;
  /** True when the user is no longer a member. */
  isRemoved: boolean;
  /** Stored before any unsent work is, so it can be wrongly true but never wrongly false. */
  mayHaveUnsentWork: boolean;
  deletedParents: DeletedParent[];
  /** This phone's edits that lost a conflict since the user last opened the sync log. */
  newConflictCount: number;
  /** True when the cached sync log lacks one of those conflicts. */
  isSyncLogStale: boolean;
}

const initialState: Record<string, ProjectState> = {};

export const projectsSlice = createSlice({
  name: 'projects',
  initialState,
  reducers: {
    projectListed(state, { payload: project }: PayloadAction<Project>) {
      state[project.id] = {
        cursor: null,
        epoch: null,
        lastSyncTimeMs: null,
        mayHaveUnsentWork: false,
        deletedParents: [],
        newConflictCount: 0,
        isSyncLogStale: false,
        ...state[project.id],
        project,
        isRemoved: false,
      };
    },
    projectStateChanged(
      state,
      action: PayloadAction<{ projectId: string; changes: Partial<ProjectState> }>,
    ) {
      const projectState = state[action.payload.projectId];
      if (projectState) Object.assign(projectState, action.payload.changes);
    },
  },
});

export const { projectListed, projectStateChanged } = projectsSlice.actions;

import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnreadableProject } from '../../persistence/loadDocuments';
import type { UnreadableCause } from '../../persistence/selectLatestCopy';
import { projectDeleted } from '../projectsSlice';

export type { UnreadableProject };

interface UnreadableDocuments {
  unreadableProjects: UnreadableProject[];
  unreadableSettingsCause: UnreadableCause | null;
}

/** Documents whose latest change is in memory but not in both storage instances. */
interface UnsavedDocuments {
  unsavedProjectIds: string[];
  hasUnsavedSettings: boolean;
  /** Rises when a save that the user caused fails, but not when an automatic retry does. */
  failedSaveCount: number;
}

const initialState: UnreadableDocuments & UnsavedDocuments = {
  unreadableProjects: [],
  unreadableSettingsCause: null,
  unsavedProjectIds: [],
  hasUnsavedSettings: false,
  failedSaveCount: 0,
};

/** Delete all data has removed the documents and the API keys. */
export const allDataDeleted = createAction('storage/allDataDeleted');
export const saveRetryRequested = createAction('storage/saveRetryRequested');

const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageLoaded: (_state, action: PayloadAction<UnreadableDocuments>) => ({
      ...initialState,
      ...action.payload,
    }),
    projectSaveFailed(state, action: PayloadAction<string>) {
      state.unsavedProjectIds.push(action.payload);
    },
    /** Storage now holds the current document of each of these projects. */
    projectsSaved(state, action: PayloadAction<string[]>) {
      removeProjectEntries(state, action.payload);
    },
    saveFailureReported(state) {
      state.failedSaveCount++;
    },
    settingsSaveFailed(state) {
      state.hasUnsavedSettings = true;
    },
    settingsSaved(state) {
      state.hasUnsavedSettings = false;
      state.unreadableSettingsCause = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(projectDeleted, (state, action) =>
      removeProjectEntries(state, [action.payload]),
    ),
});

function removeProjectEntries(state: typeof initialState, projectIds: string[]): void {
  state.unsavedProjectIds = state.unsavedProjectIds.filter((id) => !projectIds.includes(id));
  state.unreadableProjects = state.unreadableProjects.filter(({ id }) => !projectIds.includes(id));
}

export const {
  storageLoaded,
  projectSaveFailed,
  projectsSaved,
  saveFailureReported,
  settingsSaveFailed,
  settingsSaved,
} = storageSlice.actions;
export const storageReducer = storageSlice.reducer;

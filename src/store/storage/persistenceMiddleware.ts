import { isAnyOf } from '@reduxjs/toolkit';
import { saveProject, saveSettings } from '../../persistence/documents';
import { trimStorage } from '../../persistence/replication';
import type { Services } from '../../services/services';
import { clockTicked, lifecycleChanged } from '../clockSlice';
import { projectChanged } from '../projectsSlice';
import { selectProject } from '../selectors';
import { settingsChanged } from '../settingsSlice';
import type { AppMiddleware } from '../types';
import {
  projectSaveFailed,
  projectsSaved,
  saveRetryRequested,
  settingsSaved,
  settingsSaveFailed,
} from './storageSlice';

const isRetryTrigger = isAnyOf(saveRetryRequested, clockTicked, lifecycleChanged);

/** Writes the one document that an action changed before its dispatch returns. */
export function createPersistenceMiddleware({ storage }: Services): AppMiddleware {
  return ({ dispatch, getState }) => {
    function persistProject(projectId: string): void {
      const project = selectProject(getState(), projectId);
      if (!project) return;
      const isSaved = saveProject(storage, project) === 'replicated';
      const wasSaved = !getState().storage.unsavedProjectIds.includes(projectId);
      if (isSaved === wasSaved) return;
      dispatch(isSaved ? projectsSaved([projectId]) : projectSaveFailed(projectId));
    }

    function persistSettings(): void {
      const { unreadableSettingsCause, hasUnsavedSettings } = getState().storage;
      if (unreadableSettingsCause !== null) return;
      const isSaved = saveSettings(storage, getState().settings) === 'replicated';
      if (isSaved === !hasUnsavedSettings) return;
      dispatch(isSaved ? settingsSaved() : settingsSaveFailed());
    }

    function retryFailedSaves(): void {
      const { unsavedProjectIds, hasUnsavedSettings } = getState().storage;
      unsavedProjectIds.forEach(persistProject);
      if (hasUnsavedSettings) persistSettings();
    }

    return (next) => (action) => {
      const result = next(action);
      if (projectChanged.match(action)) persistProject(action.payload.project.id);
      if (settingsChanged.match(action)) persistSettings();
      if (isRetryTrigger(action)) retryFailedSaves();
      // MMKV files only grow, and Android's cloud backup stops at 25 MB.
      if (lifecycleChanged.match(action) && action.payload === 'background') trimStorage(storage);
      return result;
    };
  };
}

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
  saveFailureReported,
  saveRetryRequested,
  settingsSaved,
  settingsSaveFailed,
} from './storageSlice';

const isAutomaticRetryTrigger = isAnyOf(clockTicked, lifecycleChanged);

/** Writes the one document that an action changed before its dispatch returns. */
export function createPersistenceMiddleware({ storage }: Services): AppMiddleware {
  // Each of these functions returns false when a write failed.
  return ({ dispatch, getState }) => {
    function persistProject(projectId: string): boolean {
      const project = selectProject(getState(), projectId);
      const isSaved = !project || saveProject(storage, project) === 'replicated';
      const wasSaved = !getState().storage.unsavedProjectIds.includes(projectId);
      if (isSaved !== wasSaved) {
        dispatch(isSaved ? projectsSaved([projectId]) : projectSaveFailed(projectId));
      }
      return isSaved;
    }

    function persistSettings(): boolean {
      const { unreadableSettingsCause, hasUnsavedSettings } = getState().storage;
      // An unreadable document is never overwritten; its own notice says so.
      if (unreadableSettingsCause !== null) return true;
      const isSaved = saveSettings(storage, getState().settings) === 'replicated';
      const wasSaved = !hasUnsavedSettings;
      if (isSaved !== wasSaved) dispatch(isSaved ? settingsSaved() : settingsSaveFailed());
      return isSaved;
    }

    function retryFailedSaves(): boolean {
      const { unsavedProjectIds, hasUnsavedSettings } = getState().storage;
      const outcomes = unsavedProjectIds.map(persistProject);
      if (hasUnsavedSettings) outcomes.push(persistSettings());
      return !outcomes.includes(false);
    }

    function persistUserAction(action: unknown): boolean {
      if (projectChanged.match(action)) return persistProject(action.payload.project.id);
      if (settingsChanged.match(action)) return persistSettings();
      if (saveRetryRequested.match(action)) return retryFailedSaves();
      return true;
    }

    return (next) => (action) => {
      const result = next(action);
      if (!persistUserAction(action)) dispatch(saveFailureReported());
      if (isAutomaticRetryTrigger(action)) retryFailedSaves();
      // MMKV files only grow, and Android's cloud backup stops at 25 MB.
      if (lifecycleChanged.match(action) && action.payload === 'background') trimStorage(storage);
      return result;
    };
  };
}

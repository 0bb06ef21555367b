import { useCallback } from 'react';
import type { ProjectEvent } from '../../domain/model/projectEvent';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import {
  undoProjectChange,
  updateProject,
  type ProjectChange,
  type ProjectUpdater,
} from '../../store/projectThunks';
import { selectProject } from '../../store/selectors';
import { useToast, type Toast } from '../../ui/toast/useToast';

/**
 * Returns `applyUpdate`, which gives the change that it made. It gives null when the project is
 * unchanged, and after showing a refusal as a toast.
 */
export function useUpdateByProjectId() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useCallback(
    (projectId: string, update: ProjectUpdater, event?: ProjectEvent): ProjectChange | null => {
      const result = dispatch(updateProject(projectId, update, event));
      if (!result.ok) {
        showToast({ message: result.error, tone: 'error' });
        return null;
      }
      return result.value.current === result.value.previous ? null : result.value;
    },
    [dispatch, showToast],
  );
}

/** `useUpdateByProjectId` for a screen that shows one project. */
export function useProjectUpdate(projectId: string) {
  const applyUpdate = useUpdateByProjectId();
  return useCallback(
    (update: ProjectUpdater, event?: ProjectEvent) => applyUpdate(projectId, update, event),
    [applyUpdate, projectId],
  );
}

/** Returns `showUndoToast`. The toast goes away at the project's next change. */
export function useUndoToast() {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useCallback(
    (change: ProjectChange, content: Pick<Toast, 'message' | 'leading'>) =>
      showToast({
        ...content,
        action: { label: 'Undo', onPress: () => dispatch(undoProjectChange(change)) },
        subscribeToExpiry: (dismiss) =>
          store.subscribe(() => {
            if (selectProject(store.getState(), change.current.id) !== change.current) dismiss();
          }),
      }),
    [dispatch, showToast, store],
  );
}

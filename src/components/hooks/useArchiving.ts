import type { Project } from '../../domain/model/project';
import { createSuccess } from '../../domain/result';
import { useProjectUpdate, useUndoToast } from './useProjectUpdate';

/** Returns `setArchived`, which archives or restores the project and offers Undo. */
export function useArchiving({ id, name }: Project) {
  const applyUpdate = useProjectUpdate(id);
  const showUndoToast = useUndoToast();
  return function setArchived(isArchived: boolean) {
    const change = applyUpdate((project) => createSuccess({ ...project, isArchived }));
    if (change)
      showUndoToast(change, { message: `${isArchived ? 'Archived' : 'Restored'} ${name}` });
  };
}

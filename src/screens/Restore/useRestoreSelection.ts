import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Project } from '../../domain/model/project';
import { useAppSelector } from '../../store/hooks';
import { selectLocalCopyStatus, type LocalCopyStatus } from '../../store/storage/storageSelectors';

export interface RestoreItem {
  project: Project;
  status: LocalCopyStatus;
  isSelected: boolean;
}

/** The projects that need a decision come first. */
const STATUS_ORDER: LocalCopyStatus[] = ['unreadable', 'newer', 'older', 'absent', 'identical'];

/** Any differing copy may hold changes that only this device has, even an older one. */
export function isOverwriteLossy(status: LocalCopyStatus): boolean {
  return status !== 'absent' && status !== 'identical';
}

export function useRestoreSelection(projects: readonly Project[]) {
  const statuses = useAppSelector(
    (state) => projects.map((project) => selectLocalCopyStatus(state, project)),
    shallowEqual,
  );
  const [choicesById, setChoicesById] = useState(new Map<string, boolean>());

  const items = STATUS_ORDER.flatMap((status) =>
    projects
      .filter((_project, index) => statuses[index] === status)
      .map((project): RestoreItem => {
        const isChosen = choicesById.get(project.id) ?? !isOverwriteLossy(status);
        return { project, status, isSelected: isChosen && status !== 'identical' };
      }),
  );

  function setSelected(changedItems: readonly RestoreItem[], isSelected: boolean) {
    const choices = changedItems.map(({ project }) => [project.id, isSelected] as const);
    setChoicesById(new Map([...choicesById, ...choices]));
  }

  return { items, setSelected };
}

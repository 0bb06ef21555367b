import type { Project } from '../../domain/model/project';
import { exportProject } from '../../store/storage/backupThunks';
import { useArchiveExport } from './useArchiveExport';

/** Shares `project` with its files, as a backup of one project. The caller renders `progressSheet`. */
export function useProjectExport(project: Project) {
  const { runExport, progressSheet } = useArchiveExport('Exporting the project');
  return {
    startExport: () =>
      runExport({ createThunk: (onProgress) => exportProject(project, onProgress) }),
    progressSheet,
  };
}

import { createExampleProject, EXAMPLE_PROCESSES } from '../../src/domain/examples/examples';
import { duplicateProject } from '../../src/domain/projects/duplicateProject';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { clockTicked, lifecycleChanged } from '../../src/store/clockSlice';
import { addFile, deleteFile } from '../../src/store/fileThunks';
import { addProject, undoProjectChange } from '../../src/store/projectThunks';
import { settingsChanged } from '../../src/store/settingsSlice';
import { backUpProjects } from '../../src/store/storage/backupThunks';
import { deleteAllData, deleteProject } from '../../src/store/storage/storageThunks';
import { ignoreProgress, launchApp, restoreBackupBytes } from '../storage/support';
import { selectItem } from './projectActions';

export function advanceClock({ services, store }, durationMs: number) {
  services.clock.setNow(services.clock.getNow() + durationMs);
  store.dispatch(clockTicked(services.clock.getNow()));
}

export function addExample({ services, store }, index: number) {
  const example = selectItem(EXAMPLE_PROCESSES, index);
  store.dispatch(
    addProject((context) => createExampleProject(example, context, services.clock.getTimeZone())),
  );
}

/** Actions beyond one project's document. Each takes the app, a project and two small numbers. */
export const APP_ACTIONS = {
  addExample: (app, _project, [index]) => addExample(app, index),
  runAgain({ store }, project) {
    store.dispatch(
      addProject((context) =>
        duplicateProject(project, { name: 'Again', startAt: context.now }, context),
      ),
    );
  },
  deleteProject: ({ store }, project) => store.dispatch(deleteProject(project.id)),
  undo: ({ store, lastChange }) => lastChange && store.dispatch(undoProjectChange(lastChange)),
  addFile({ services, store }, project, [index]) {
    services.mediaPicker.queueFile({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      content: `photo ${index}`,
    });
    const target = { projectId: project.id, stepId: project.steps[index]?.id ?? null };
    return store.dispatch(addFile(target, 'library', ignoreProgress));
  },
  deleteFile({ store }, project, [index]) {
    const file = selectItem(project.files, index);
    return file && store.dispatch(deleteFile(project.id, file));
  },
  toggleReminders: ({ store }, _project, [, value]) =>
    store.dispatch(settingsChanged({ notifySchedule: value > 1 })),
  backUp: ({ store }) => store.dispatch(backUpProjects(ignoreProgress)),
  restoreBackup(app) {
    const backup = app.services.sharing.sharedFiles.at(-1);
    return backup && restoreBackupBytes(app, backup.bytes);
  },
  deleteAllData: ({ store }, _project, [index]) => index === 0 && store.dispatch(deleteAllData()),
  async restart(app) {
    app.store = await launchApp(app.services);
    app.lastChange = null;
  },
  jumpClockForwards: (app, _project, [index]) => advanceClock(app, index * 0.7 * DAY_MS),
  jumpClockBackwards(app, _project, [index]) {
    // The clock is set in the system settings, from where the user returns to the app.
    advanceClock(app, -index * 5 * HOUR_MS);
    app.store.dispatch(lifecycleChanged('foreground'));
  },
};

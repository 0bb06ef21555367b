import type { FileSystem } from '../services/fileSystem';

const lastTaskByFileSystem = new WeakMap<FileSystem, Promise<unknown>>();

/**
 * Runs `task` after all earlier ones have settled. A task that adds an attachment also writes its
 * record, so no other task sees the file as an orphan. A task must not await another task.
 */
export function enqueueFileTask<Value>(
  fileSystem: FileSystem,
  task: () => Promise<Value>,
): Promise<Value> {
  const lastTask = lastTaskByFileSystem.get(fileSystem) ?? Promise.resolve();
  const result = lastTask.then(task, task);
  lastTaskByFileSystem.set(fileSystem, result);
  return result;
}

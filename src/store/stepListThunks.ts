import { STEP_LIST_SIZE_ERROR } from '../domain/drafts/stepList/parseStepList';
import { STORAGE_FULL_MESSAGE } from '../domain/files/diskSpace';
import { MAX_STEP_LIST_BYTES } from '../domain/limits';
import { createFailure, createSuccess, type Result } from '../domain/result';
import { discardPath } from './temporaryFileThunks';
import type { AppThunk } from './types';

const READ_ERROR = 'The file couldn’t be read. Try again, or copy its text and paste it.';

export interface StepListFile {
  name: string;
  text: string;
}

/** Reads a file that the user picks, and removes its temporary copy. Null when cancelled. */
export function pickStepListFile(): AppThunk<Promise<Result<StepListFile> | null>> {
  return async (_dispatch, _getState, { mediaPicker, fileSystem }) => {
    const picked = await mediaPicker.pickDocument(MAX_STEP_LIST_BYTES);
    if (picked.status === 'cancelled') return null;
    if (picked.status === 'too_large') return createFailure(STEP_LIST_SIZE_ERROR);
    if (picked.status === 'storage_full') return createFailure(STORAGE_FULL_MESSAGE);
    if (picked.status !== 'picked') return createFailure(READ_ERROR);

    const { name, path } = picked.file;
    try {
      return createSuccess({ name, text: await fileSystem.readTextFile(path) });
    } catch {
      return createFailure(READ_ERROR);
    } finally {
      await discardPath(fileSystem, path);
    }
  };
}

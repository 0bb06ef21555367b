import { useState } from 'react';
import { addFile, type FileSource, type FileTarget } from '../../store/fileThunks';
import { useAppDispatch } from '../../store/hooks';
import { useToast } from '../../ui/toast/useToast';

export type FileImportState =
  | { phase: 'idle' | 'choosingSource' | 'cameraDenied' }
  /** `fraction` is null while the system picker works, since that reports no progress. */
  | { phase: 'importing'; fraction: number | null };

export type FileImport = ReturnType<typeof useFileImport>;

/** The flow of adding one file. `FileImportSheets` and `FileImportProgress` draw its state. */
export function useFileImport(target: FileTarget) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [state, setState] = useState<FileImportState>({ phase: 'idle' });

  async function importFile(source: FileSource) {
    setState({ phase: 'importing', fraction: null });
    const result = await dispatch(
      addFile(target, source, (fraction) => setState({ phase: 'importing', fraction })),
    );
    setState({ phase: result.ok && result.value === 'camera_denied' ? 'cameraDenied' : 'idle' });
    if (!result.ok) showToast({ message: result.error, tone: 'error' });
    else if (result.value === 'added') showToast({ message: 'File added' });
  }

  return {
    state,
    importFile,
    openSourceMenu: () => setState({ phase: 'choosingSource' }),
    closeSheet: () => setState({ phase: 'idle' }),
  };
}

import { useCallback, useEffect, useState } from 'react';
import type { FileItem } from '../../domain/model/project';
import { getAbsolutePath } from '../../services/fileSystem';
import { useServices } from '../hooks/useServices';

export interface StoredFile {
  uri: string;
  /** `undecodable` means that the file exists, but that this phone cannot draw or play it. */
  status: 'checking' | 'available' | 'missing' | 'undecodable';
  reportDecodeError: () => void;
}

/** Locates a record's file. Results are kept with their path, since list cells are recycled. */
export function useStoredFile(file: FileItem): StoredFile {
  const { fileSystem } = useServices();
  const path = getAbsolutePath(fileSystem, file.relativePath);
  const [check, setCheck] = useState<{ path: string; exists: boolean }>();
  const [undecodablePath, setUndecodablePath] = useState<string>();

  useEffect(() => {
    let isCurrent = true;
    void fileSystem
      .getFileSize(path)
      .catch(() => null)
      .then((sizeBytes) => isCurrent && setCheck({ path, exists: sizeBytes !== null }));
    return () => {
      isCurrent = false;
    };
  }, [fileSystem, path]);

  function getStatus(): StoredFile['status'] {
    if (check?.path !== path) return 'checking';
    if (!check.exists) return 'missing';
    return undecodablePath === path ? 'undecodable' : 'available';
  }

  const reportDecodeError = useCallback(() => setUndecodablePath(path), [path]);
  return { uri: fileSystem.getDisplayUri(path), status: getStatus(), reportDecodeError };
}

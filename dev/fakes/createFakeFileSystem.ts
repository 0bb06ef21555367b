import type { FileSystem } from '../../src/services/fileSystem';

const TEMPORARY_DIRECTORY = '/app/tmp';

interface StoredFile {
  bytes: Uint8Array;
  sizeBytes: number;
}

/** Runs before each write, copy, move or removal, which waits for it and rejects if it throws. */
type WriteHook = (path: string) => void | Promise<void>;

/** Receives null for a removed file. */
type ChangeListener = (path: string, bytes: Uint8Array | null) => void;

export interface FakeFileSystem extends FileSystem {
  /** Throws when no file exists at `path`. */
  readBytes(path: string): Uint8Array;
  /** A `sizeBytes` above `bytes.length` simulates a large file without allocating it. */
  writeBytes(path: string, bytes: Uint8Array, sizeBytes?: number): void;
  /** The sorted paths of all files, temporary ones included. */
  listPaths(): string[];
  setFreeBytes(freeBytes: number): void;
  /** The next copy or move writes half of its target, then rejects. */
  failNextTransfer(): void;
  /** Relocates the documents directory with its contents, as an iOS update does. */
  moveDocumentsDirectory(directory: string): void;
  /** A hook that throws from its Nth call onward simulates the end of the process. */
  setWriteHook(hook: WriteHook | null): void;
}

function createSystemError(code: 'ENOENT' | 'ENOSPC' | 'EIO', path: string): Error {
  return Object.assign(new Error(`${code}: ${path}`), { code });
}

function assertAbsolutePath(path: string): void {
  if (!path.startsWith('/')) throw new Error(`Expected an absolute path without a scheme: ${path}`);
}

export function createFakeFileSystem(onChange?: ChangeListener): FakeFileSystem {
  const filesByPath = new Map<string, StoredFile>();
  let documentsDirectory = '/app/documents';
  let freeBytes = 64e9;
  let shouldFailTransfer = false;
  let writeHook: WriteHook | null = null;

  function getFile(path: string): StoredFile {
    assertAbsolutePath(path);
    const file = filesByPath.get(path);
    if (!file) throw createSystemError('ENOENT', path);
    return file;
  }

  function deleteFile(path: string): void {
    const file = filesByPath.get(path);
    if (!file) return;
    freeBytes += file.sizeBytes;
    filesByPath.delete(path);
    onChange?.(path, null);
  }

  /** Like a real disk, a full one keeps the part that fitted. */
  function writeBytes(path: string, bytes: Uint8Array, sizeBytes = bytes.length): void {
    assertAbsolutePath(path);
    deleteFile(path);
    const writtenSize = Math.min(sizeBytes, freeBytes);
    const file = { bytes: bytes.slice(0, writtenSize), sizeBytes: writtenSize };
    freeBytes -= writtenSize;
    filesByPath.set(path, file);
    onChange?.(path, file.bytes);
    if (writtenSize < sizeBytes) throw createSystemError('ENOSPC', path);
  }

  function renameFile(sourcePath: string, targetPath: string): void {
    const { bytes, sizeBytes } = getFile(sourcePath);
    deleteFile(sourcePath);
    writeBytes(targetPath, bytes, sizeBytes);
  }

  async function beginTransfer(sourcePath: string, targetPath: string): Promise<StoredFile> {
    await writeHook?.(targetPath);
    const source = getFile(sourcePath);
    if (!shouldFailTransfer) return source;
    shouldFailTransfer = false;
    writeBytes(targetPath, source.bytes, Math.floor(source.sizeBytes / 2));
    throw createSystemError('EIO', targetPath);
  }

  function listPathsBelow(directory: string): string[] {
    assertAbsolutePath(directory);
    return [...filesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    getDocumentsDirectory: () => documentsDirectory,
    getTemporaryDirectory: () => TEMPORARY_DIRECTORY,
    getDisplayUri: (path) => `file://${encodeURI(path)}`,
    getFileSize: async (path) => filesByPath.get(path)?.sizeBytes ?? null,
    getFreeBytes: async () => freeBytes,
    listFiles: async (directory) =>
      listPathsBelow(directory).map((path) => ({ path, sizeBytes: getFile(path).sizeBytes })),
    readTextFile: async (path) =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(getFile(path).bytes),
    async writeFile(path, content, encoding) {
      await writeHook?.(path);
      const bytes =
        encoding === 'utf8'
          ? new TextEncoder().encode(content)
          : Uint8Array.from(atob(content), (character) => character.charCodeAt(0));
      writeBytes(path, bytes);
    },
    async copyFile(sourcePath, targetPath) {
      const { bytes, sizeBytes } = await beginTransfer(sourcePath, targetPath);
      writeBytes(targetPath, bytes, sizeBytes);
    },
    async moveFile(sourcePath, targetPath, onProgress) {
      onProgress?.(0.5);
      await beginTransfer(sourcePath, targetPath);
      renameFile(sourcePath, targetPath);
    },
    async removePath(path) {
      await writeHook?.(path);
      [path, ...listPathsBelow(path)].forEach(deleteFile);
    },

    readBytes: (path) => getFile(path).bytes,
    writeBytes,
    listPaths: () => [...filesByPath.keys()].sort(),
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
    failNextTransfer() {
      shouldFailTransfer = true;
    },
    moveDocumentsDirectory(directory) {
      for (const path of listPathsBelow(documentsDirectory)) {
        renameFile(path, directory + path.slice(documentsDirectory.length));
      }
      documentsDirectory = directory;
    },
    setWriteHook(hook) {
      writeHook = hook;
    },
  };
}

import { createFakeFileSystem, type FakeFileSystem } from '../fakes/createFakeFileSystem';

const STORE_NAME = 'files';

function awaitRequest<Value>(request: IDBRequest<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open('team-workflow-planner');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
  return awaitRequest(request);
}

/** The in-memory file system with blob URIs. When persistent, it is mirrored to IndexedDB. */
export async function createBrowserFileSystem(options: {
  isPersistent: boolean;
}): Promise<FakeFileSystem> {
  const blobUrisByPath = new Map<string, string>();
  let database: IDBDatabase | undefined;

  const fileSystem = createFakeFileSystem((path, bytes) => {
    const blobUri = blobUrisByPath.get(path);
    if (blobUri) URL.revokeObjectURL(blobUri);
    blobUrisByPath.delete(path);

    const store = database?.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
    if (bytes) store?.put({ path, bytes });
    else store?.delete(path);
  });

  if (options.isPersistent) {
    const openedDatabase = await openDatabase();
    const store = openedDatabase.transaction(STORE_NAME).objectStore(STORE_NAME);
    const storedFiles = await awaitRequest<{ path: string; bytes: Uint8Array }[]>(store.getAll());
    for (const { path, bytes } of storedFiles) fileSystem.writeBytes(path, bytes);
    database = openedDatabase;
  }

  function getDisplayUri(path: string): string {
    if (!blobUrisByPath.has(path) && fileSystem.listPaths().includes(path)) {
      blobUrisByPath.set(path, URL.createObjectURL(new Blob([fileSystem.readBytes(path).slice()])));
    }
    // An empty data URI fails to decode, as a missing file does on a phone.
    return blobUrisByPath.get(path) ?? 'data:,';
  }

  return { ...fileSystem, getDisplayUri };
}

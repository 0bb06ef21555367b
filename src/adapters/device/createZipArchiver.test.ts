import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createZipArchiver } from './createZipArchiver';

const PROGRESS_EVENT = 'zipArchiveProgressEvent';

// Only the native module is replaced, so the library's own argument handling runs.
const nativeModule = {
  zipFiles: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

function emitProgress(progressValues: number[]) {
  for (const progress of progressValues) DeviceEventEmitter.emit(PROGRESS_EVENT, { progress });
}

beforeEach(() => jest.clearAllMocks());

test('files are zipped as a list, at the fastest compression level', async () => {
  await createZipArchiver().zipFiles(['/a', '/b'], '/out.zip', jest.fn());

  expect(nativeModule.zipFiles).toHaveBeenCalledWith(['/a', '/b'], '/out.zip', 1);
});

test.each([
  ['iOS', [0, 0.5, 1, 1]],
  ['Android', [0, 1, 1, 1]],
])('the events that %s emits while zipping become a fraction of the files', async (_, values) => {
  nativeModule.zipFiles.mockImplementationOnce(async () => emitProgress(values));
  const onProgress = jest.fn();

  await createZipArchiver().zipFiles(['/a', '/b'], '/out.zip', onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.5, 1, 1]);
});

test('directories are left out of the entries', async () => {
  nativeModule.listContents.mockResolvedValueOnce([
    { path: 'backup/', size: 0, isDirectory: true },
    { path: 'backup/a.jpg', size: 12, isDirectory: false },
  ]);

  const entries = await createZipArchiver().listEntries('/in.zip');

  expect(entries).toEqual([{ path: 'backup/a.jpg', sizeBytes: 12 }]);
});

test('only the named entries are extracted', async () => {
  await createZipArchiver().extractEntries('/in.zip', ['a.jpg'], '/out', jest.fn());

  expect(nativeModule.unzip).toHaveBeenCalledWith('/in.zip', '/out', 'UTF-8', ['a.jpg']);
});

test('a failed extraction rejects and stops listening for progress', async () => {
  nativeModule.unzip.mockRejectedValueOnce(new Error('ERR_CORRUPT_ARCHIVE'));

  const extraction = createZipArchiver().extractEntries('/in.zip', ['a.jpg'], '/out', jest.fn());

  await expect(extraction).rejects.toThrow('ERR_CORRUPT_ARCHIVE');
  expect(DeviceEventEmitter.listenerCount(PROGRESS_EVENT)).toBe(0);
});

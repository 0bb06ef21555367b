import { disk, moveFile, resetDisk } from '../../../test/support/nativeFsMock';
import { createDeviceFileSystem } from './createDeviceFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/support/nativeFsMock'));

const fileSystem = createDeviceFileSystem();

beforeEach(() => resetDisk({ '/app/tmp/source': 'abcd' }));
afterEach(() => jest.useRealTimers());

test('the temporary directory has no trailing slash', () => {
  expect(fileSystem.getTemporaryDirectory()).toBe('/app/tmp');
});

test('a display URI is percent-encoded', () => {
  expect(fileSystem.getDisplayUri("/app/Mina's #1 컷.png")).toBe(
    'file:///app/Mina%27s%20%231%20%EC%BB%B7.png',
  );
});

test('a write creates the missing directories', async () => {
  await fileSystem.writeFile('/app/documents/a/b/note.txt', 'aGk=', 'base64');

  expect(await fileSystem.readTextFile('/app/documents/a/b/note.txt')).toBe('hi');
});

test.each(['copyFile', 'moveFile'])('%s replaces an existing file', async (method) => {
  await fileSystem.writeFile('/app/documents/target', 'previous', 'utf8');

  await fileSystem[method]('/app/tmp/source', '/app/documents/target');

  expect(disk.files.get('/app/documents/target')).toBe('abcd');
});

test('a move that has to copy reports the written fraction', async () => {
  jest.useFakeTimers();
  moveFile.mockImplementationOnce(async (_sourcePath, targetPath) => {
    disk.files.set(targetPath, 'a');
    await new Promise((resolve) => setTimeout(resolve, 300));
  });
  const onProgress = jest.fn();

  const move = fileSystem.moveFile('/app/tmp/source', '/app/documents/target', onProgress);
  await jest.advanceTimersByTimeAsync(1000);
  await move;

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test.each([
  ['/app/tmp/source', 4],
  ['/app/tmp/missing', null],
  ['/app/tmp', null],
])('the file size of %s is %s', async (path, expectedSize) => {
  expect(await fileSystem.getFileSize(path)).toBe(expectedSize);
});

test('listFiles descends into subdirectories', async () => {
  await fileSystem.writeFile('/app/tmp/a/b/nested', 'xy', 'utf8');

  expect(await fileSystem.listFiles('/app/tmp')).toEqual([
    { path: '/app/tmp/a/b/nested', sizeBytes: 2 },
    { path: '/app/tmp/source', sizeBytes: 4 },
  ]);
});

test('a missing directory has no files', async () => {
  expect(await fileSystem.listFiles('/app/documents/missing')).toEqual([]);
});

test('removing a missing path is not an error', async () => {
  await expect(fileSystem.removePath('/app/documents/missing')).resolves.toBeUndefined();
});

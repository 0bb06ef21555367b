// An in-memory @dr.pogodin/react-native-fs with the failures of its native code. Contents are text.
import { Platform } from 'react-native';

export const DocumentDirectoryPath = '/app/documents';
export const TemporaryDirectoryPath = Platform.OS === 'ios' ? '/app/tmp/' : '/app/tmp';

export const disk = { files: new Map<string, string>(), directories: new Set<string>(), free: 0 };

export function resetDisk(files: Record<string, string> = {}) {
  disk.files = new Map(Object.entries(files));
  disk.directories = new Set([DocumentDirectoryPath, '/app/tmp']);
  disk.free = 64e9;
}

const getParent = (path) => path.slice(0, path.lastIndexOf('/'));
const isWithin = (path, directory) => path === directory || path.startsWith(`${directory}/`);

function assertExists(path) {
  if (!disk.files.has(path) && !disk.directories.has(path)) throw new Error(`ENOENT: ${path}`);
}

function describeEntry(path) {
  return {
    name: path.split('/').at(-1),
    path,
    size: disk.files.get(path)?.length ?? 64,
    isFile: () => disk.files.has(path),
    isDirectory: () => disk.directories.has(path),
  };
}

export const exists = async (path) => disk.files.has(path) || disk.directories.has(path);
export const getFSInfo = async () => ({ freeSpace: disk.free, totalSpace: 128e9 });

export async function stat(path) {
  assertExists(path);
  return describeEntry(path);
}

export async function readDir(directory) {
  assertExists(directory);
  const paths = [...disk.directories, ...disk.files.keys()];
  return paths.filter((path) => getParent(path) === directory).map(describeEntry);
}

export async function mkdir(directory) {
  for (let path = directory; path !== ''; path = getParent(path)) disk.directories.add(path);
}

export async function readFile(path) {
  assertExists(path);
  return disk.files.get(path);
}

export async function writeFile(path, content, encoding = 'utf8') {
  assertExists(getParent(path));
  disk.files.set(path, Buffer.from(content, encoding as BufferEncoding).toString());
}

export const copyFile = jest.fn(async (sourcePath, targetPath) => {
  if (Platform.OS === 'ios' && disk.files.has(targetPath)) throw new Error('EEXIST');
  await writeFile(targetPath, await readFile(sourcePath));
});

export const moveFile = jest.fn(async (sourcePath, targetPath) => {
  await copyFile(sourcePath, targetPath);
  disk.files.delete(sourcePath);
});

export async function unlink(path) {
  assertExists(path);
  for (const entries of [disk.files, disk.directories]) {
    for (const entryPath of entries.keys()) {
      if (isWithin(entryPath, path)) entries.delete(entryPath);
    }
  }
}

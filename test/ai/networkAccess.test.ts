import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');

const sourcePaths = readdirSync(join(ROOT_DIRECTORY, 'src'), { recursive: true })
  .map((path) => `src/${path}`.replaceAll('\\', '/'))
  .filter((path) => /\.tsx?$/.test(path) && !path.includes('.test.'));

function findSourcesMatching(pattern) {
  return sourcePaths
    .filter((path) => pattern.test(readFileSync(join(ROOT_DIRECTORY, path), 'utf8')))
    .sort();
}

test('only the AI adapters and the code that injects into them refer to fetch', () => {
  expect(findSourcesMatching(/(?<!`)\bfetch\b/)).toEqual([
    'src/adapters/ai/createAiProviders.ts',
    'src/adapters/ai/httpClient.ts',
    'src/adapters/device/createDeviceServices.ts',
  ]);
});

test('no source uses any other network API of React Native or the file library', () => {
  const networkApi = /\b(XMLHttpRequest|WebSocket|EventSource|downloadFile|uploadFiles|prefetch)\b/;

  expect(findSourcesMatching(networkApi)).toEqual([]);
});

test('only the two provider adapters contain a remote URL', () => {
  expect(findSourcesMatching(/\b(https?|wss?):\/\//)).toEqual([
    'src/adapters/ai/claudeApi.ts',
    'src/adapters/ai/geminiApi.ts',
  ]);
});

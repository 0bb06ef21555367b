import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Plugin } from 'vite';

// A browser has one thread, so only these hooks need the plugin: it tells them their dependencies.
const WORKLET_HOOK_CALL =
  /\buse(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|Handler)(<.*>)?\(/;

// The transform takes most of a build's time. `npm ci` clears the cache along with the plugin.
const CACHE_DIRECTORY = path.join(import.meta.dirname, '../node_modules/.cache/worklets');

async function transformWorklets(code: string, filename: string): Promise<string> {
  const cachePath = path.join(CACHE_DIRECTORY, createHash('sha1').update(code).digest('hex'));
  if (existsSync(cachePath)) return readFileSync(cachePath, 'utf8');

  const result = await transformAsync(code, {
    filename,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  const transformedCode = result?.code ?? code;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(cachePath, transformedCode);
  return transformedCode;
}

/** Applies Reanimated's Babel plugin, which Metro applies on a phone. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /node_modules\/\.vite\// },
        code: WORKLET_HOOK_CALL,
      },
      handler: async (code, filename) => ({
        code: await transformWorklets(code, filename),
        map: null,
      }),
    },
  };
}

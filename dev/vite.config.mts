import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// The rendering libraries ship their own `.web` files. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.tsx', '.ts', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Applies the Babel plugin that Metro applies to every module that may hold a worklet. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /node_modules\/\.vite\// },
        code: /react-native-(reanimated|worklets|gesture-handler)|['"]worklet['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  plugins: [createWorkletsPlugin()],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: '../dist/preview',
    emptyOutDir: true,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
}));

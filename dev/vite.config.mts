import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

// The rendering libraries ship their own `.web` files. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.tsx', '.ts', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;

// A script's run has a directory of its own, so that it shares no files with `npm run dev`.
const runDirectory = process.env.PREVIEW_RUN_DIRECTORY;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: runDirectory,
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
    outDir: `${runDirectory ?? '../dist'}/preview`,
    emptyOutDir: true,
    minify: mode === 'production',
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
}));

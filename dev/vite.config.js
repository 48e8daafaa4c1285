import path from 'node:path';
import { PROJECT_DIRECTORY, STATE_DIRECTORY } from './paths.js';
import { workletsPlugin } from './workletsPlugin.js';

const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.jsx', '.json'];

export default ({ mode }) => ({
  root: path.join(PROJECT_DIRECTORY, 'dev/preview'),
  cacheDir: path.join(STATE_DIRECTORY, 'vite'),
  logLevel: 'warn',
  plugins: [workletsPlugin],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: {
      '@': path.join(PROJECT_DIRECTORY, 'src'),
      'react-native': 'react-native-web',
    },
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] },
  },
  build: {
    chunkSizeWarningLimit: Infinity,
    // Page errors keep their function names, and the build is faster.
    minify: false,
    reportCompressedSize: false,
    // Libraries trigger these checks, and ESLint covers our own imports.
    rolldownOptions: {
      checks: {
        importIsUndefined: false,
        moduleLevelDirective: false,
        pluginTimings: false,
      },
    },
  },
});

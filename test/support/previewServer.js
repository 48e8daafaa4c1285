import { build, preview } from 'vite';
import { VITE_CONFIG_PATH } from '../../dev/paths.js';
import { getCacheEntry } from './cache.js';

const BUILD_INPUT_PATHS = [
  VITE_CONFIG_PATH,
  'assets',
  'common/src',
  'dev/preview',
  'dev/ssoState.js',
  'dev/workletsPlugin.js',
  'package-lock.json',
  'src',
];

/** Serves a build of the current sources, and returns `{ url, close }`. */
export async function startPreviewServer() {
  const { directory: outDir } = await getCacheEntry({
    cacheName: 'previews',
    inputPaths: BUILD_INPUT_PATHS,
    create: ({ directory }) =>
      build({
        configFile: VITE_CONFIG_PATH,
        configLoader: 'native',
        build: { outDir: directory, emptyOutDir: false },
      }),
  });
  const server = await preview({
    configFile: VITE_CONFIG_PATH,
    configLoader: 'native',
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}

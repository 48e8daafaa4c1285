import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_DIRECTORY, STATE_DIRECTORY } from './paths.js';

const CACHE_DIRECTORY = path.join(STATE_DIRECTORY, 'worklets');

// An untransformed library builds without error, but its animated styles keep
// stale values: zoom-toolkit then shows the wrong photo.
const SOURCE_PATTERNS = [
  path.join(PROJECT_DIRECTORY, 'src/**/*.{js,jsx}'),
  '**/node_modules/{react-native-sortables,react-native-zoom-toolkit}/**/*.js',
];
const WORKLET_CODE_PATTERN =
  /['"]worklet['"]|\bGesture\.|\buse(Animated|DerivedValue|FrameCallback)|\bwith(Decay|Spring|Timing)\(/;

async function transformWorklets(code, filename) {
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    cwd: PROJECT_DIRECTORY,
    parserOpts: { plugins: ['jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    retainLines: true,
  });
  return result.code;
}

// Babel takes most of an uncached build's time, and few of its inputs change.
async function transformWithCache(code, filename) {
  const { dependencies } = JSON.parse(
    await readFile(path.join(PROJECT_DIRECTORY, 'package.json')),
  );
  const cacheKey = createHash('sha1')
    .update(dependencies['react-native-worklets'] + filename + code)
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
  if (!existsSync(cachePath)) {
    const temporaryPath = `${cachePath}.${process.pid}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(temporaryPath, await transformWorklets(code, filename));
    await rename(temporaryPath, cachePath);
  }
  return readFile(cachePath, 'utf8');
}

/** Applies Reanimated's Babel plugin to the modules that define worklets. */
export const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: SOURCE_PATTERNS, code: WORKLET_CODE_PATTERN },
    async handler(code, filename) {
      return { code: await transformWithCache(code, filename), map: null };
    },
  },
};

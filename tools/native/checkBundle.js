import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';
import { MAP_LIBRARIES_BY_PLATFORM } from './mapLibraries.js';
import { REACT_NATIVE_CLI, runCommand, runNodeScript } from './runCommand.js';

export const MAX_BYTECODE_BYTES = 7_500_000;

// The scripts that Gradle and Xcode call.
const BUNDLE_SCRIPTS_BY_PLATFORM = {
  android: REACT_NATIVE_CLI,
  ios: 'node_modules/react-native/scripts/bundle.js',
};

const HERMESC_PATHS_BY_HOST = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function findForbiddenSources(sources, platform) {
  const { excluded } = MAP_LIBRARIES_BY_PLATFORM[platform];
  const prefixes = ['dev', 'test', `node_modules/${excluded.packageName}`].map(
    directory => resolve(directory) + sep,
  );
  return sources.filter(source =>
    prefixes.some(prefix => resolve(source).startsWith(prefix)),
  );
}

/** Builds the release bundle, and resolves to its bytecode size in bytes. */
export async function buildBytecode(platform, outputDirectory) {
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');

  await runNodeScript(BUNDLE_SCRIPTS_BY_PLATFORM[platform], [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const forbiddenSources = findForbiddenSources(sources, platform);
  assert.ok(
    forbiddenSources.length === 0,
    `The ${platform} bundle contains ${forbiddenSources.join(', ')}`,
  );

  await runCommand(HERMESC_PATHS_BY_HOST[process.platform], [
    '-w',
    '-O',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return (await stat(bytecodePath)).size;
}

/** Like buildBytecode, but rejects above MAX_BYTECODE_BYTES. */
export async function checkBundle(platform, outputDirectory) {
  const sizeBytes = await buildBytecode(platform, outputDirectory);
  assert.ok(
    sizeBytes <= MAX_BYTECODE_BYTES,
    `${platform} sizeBytes ${sizeBytes} exceeds MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`,
  );
  return sizeBytes;
}

import assert from 'node:assert/strict';
import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAP_LIBRARIES_BY_PLATFORM } from './mapLibraries.js';
import { REACT_NATIVE_CLI, runNodeScript } from './runCommand.js';

function getLinkedPackageNames(autolinking, platform) {
  return Object.values(autolinking.dependencies)
    .filter(dependency => dependency.platforms[platform])
    .map(dependency => dependency.name);
}

async function runCodegen({ platform, outputDirectory, autolinkingJson }) {
  // Codegen does not read react-native.config.cjs. It takes the exclusions from
  // this file, which `pod install` writes in the same place.
  const directory = join(outputDirectory, 'build/generated/autolinking');
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, 'autolinking.json'), autolinkingJson);

  await runNodeScript(REACT_NATIVE_CLI, [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
}

async function readGeneratedCode(outputDirectory) {
  const paths = await readdir(outputDirectory, { recursive: true });
  const contents = await Promise.all(
    paths
      .filter(path => /\.(h|java|mm)$/.test(path))
      .map(path => readFile(join(outputDirectory, path), 'utf8')),
  );
  return contents.join('\n');
}

/** Runs autolinking and codegen, and resolves to the linked library count. */
export async function checkLinking(platform, outputDirectory) {
  const { linked, excluded } = MAP_LIBRARIES_BY_PLATFORM[platform];

  const autolinkingJson = await runNodeScript(REACT_NATIVE_CLI, ['config']);
  const names = getLinkedPackageNames(JSON.parse(autolinkingJson), platform);
  assert.ok(
    names.includes(linked.packageName),
    `${platform} does not link ${linked.packageName}`,
  );
  assert.ok(
    !names.includes(excluded.packageName),
    `${platform} links the excluded ${excluded.packageName}`,
  );

  await runCodegen({ platform, outputDirectory, autolinkingJson });
  const generatedCode = await readGeneratedCode(outputDirectory);
  assert.ok(
    generatedCode.includes(linked.classPrefix),
    `${platform} codegen omits ${linked.packageName}`,
  );
  assert.ok(
    !generatedCode.includes(excluded.classPrefix),
    `${platform} codegen includes the excluded ${excluded.packageName}`,
  );
  return names.length;
}

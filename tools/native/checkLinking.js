import assert from 'node:assert/strict';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MAP_LIBRARIES_BY_PLATFORM } from './mapLibraries.js';
import { REACT_NATIVE_CLI, runNodeScript } from './runCommand.js';

function getLinkedPackageNames(autolinking, platform) {
  return Object.values(autolinking.dependencies)
    .filter(dependency => dependency.platforms[platform])
    .map(dependency => dependency.name);
}

/** Resolves to the paths of the generated files. */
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
  return readdir(outputDirectory, { recursive: true });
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

  const paths = await runCodegen({
    platform,
    outputDirectory,
    autolinkingJson,
  });
  assert.ok(
    paths.some(path => path.includes(linked.codegenName)),
    `${platform} codegen did not generate ${linked.codegenName}`,
  );
  assert.ok(
    !paths.some(path => path.includes(excluded.codegenName)),
    `${platform} codegen generated the excluded ${excluded.codegenName}`,
  );
  return names.length;
}

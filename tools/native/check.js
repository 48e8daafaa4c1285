// Runs the steps of a native release build that need no SDK.
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { checkBundle } from './checkBundle.js';
import { checkLinking } from './checkLinking.js';

for (const platform of ['android', 'ios']) {
  const outputDirectory = resolve('build', platform);
  await rm(outputDirectory, { recursive: true, force: true });

  const libraryCount = await checkLinking(platform, outputDirectory);
  console.log(`${platform}: ${libraryCount} native libraries linked`);

  const sizeBytes = await checkBundle(platform, outputDirectory);
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode`);
}

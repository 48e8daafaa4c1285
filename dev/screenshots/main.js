import { mkdir } from 'node:fs/promises';
import { launchBrowser } from '../../test/support/browser.js';
import { startPreviewServer } from '../../test/support/previewServer.js';
import { runCommand } from '../runCommand.js';
import { SetupError } from '../../server/src/SetupError.js';
import { writeContactSheet } from './contactSheet.js';
import { loadScenarios } from './loadScenarios.js';
import { parseOptions } from './options.js';
import { runScenario } from './runScenario.js';

async function runScenarios(scenarios, options) {
  const allImagePaths = [];
  for (const variantName of options.variantNames) {
    for (const scenario of scenarios) {
      const { imagePaths, errors } = await runScenario(scenario, {
        ...options,
        variantName,
      });
      allImagePaths.push(...imagePaths);
      console.log(
        `${errors.length > 0 ? 'FAILED' : 'ok'} ${scenario.id} (${variantName})`,
      );
      for (const error of errors) {
        console.error(error.stack);
        process.exitCode = 1;
      }
    }
  }
  return allImagePaths;
}

await runCommand(async () => {
  const options = parseOptions();
  const { filters, outputDirectory } = options;
  const scenarios = await loadScenarios(filters);
  if (scenarios.length === 0) {
    throw new SetupError(`No scenario id contains ${filters.join(' or ')}.`);
  }
  await mkdir(outputDirectory, { recursive: true });

  const browser = await launchBrowser();
  const preview = await startPreviewServer();
  const imagePaths = await runScenarios(scenarios, {
    ...options,
    browser,
    previewUrl: preview.url,
  });
  console.log(`Wrote ${imagePaths.length} screenshots to ${outputDirectory}`);
  if (options.hasContactSheet) {
    console.log(
      `Wrote ${await writeContactSheet(browser, outputDirectory, imagePaths)}`,
    );
  }
  await Promise.all([browser.close(), preview.close()]);
});

import { readdir } from 'node:fs/promises';
import path from 'node:path';

const SCENARIO_DIRECTORY = new URL('scenarios/', import.meta.url);

async function loadScenarioFile(fileName) {
  const { scenarios } = await import(new URL(fileName, SCENARIO_DIRECTORY));
  const featureName = path.parse(fileName).name;
  return scenarios.map(scenario => ({
    ...scenario,
    id: `${featureName}/${scenario.name}`,
  }));
}

/** Loads the scenarios whose id contains any of `filters`, or all of them. */
export async function loadScenarios(filters) {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const scenarios = await Promise.all(fileNames.map(loadScenarioFile));
  return scenarios
    .flat()
    .filter(
      ({ id }) =>
        filters.length === 0 || filters.some(text => id.includes(text)),
    );
}

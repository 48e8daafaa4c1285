import { readFileSync } from 'node:fs';

/** Reads a data file of a source package, given its path in node_modules. */
export function readSourceText(path) {
  return readFileSync(new URL(`node_modules/${path}`, import.meta.url), 'utf8');
}

export function readSourceJson(path) {
  return JSON.parse(readSourceText(path));
}

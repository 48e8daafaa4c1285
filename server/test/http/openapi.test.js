import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  buildDocument,
  DOCUMENT_URL,
} from '../../../tools/openapi/buildDocument.js';

// As in the file, a key whose value is undefined is dropped.
const document = JSON.parse(JSON.stringify(await buildDocument()));

test('docs/openapi.json is current; `npm run openapi` rewrites it', async () => {
  assert.deepEqual(JSON.parse(await readFile(DOCUMENT_URL, 'utf8')), document);
});

test('every API route documents a successful response', () => {
  const incompleteRoutes = Object.entries(document.paths).flatMap(
    ([path, operations]) =>
      Object.entries(operations)
        .filter(([, { responses }]) => Object.keys(responses).length < 2)
        .map(([method]) => `${method} ${path}`),
  );
  assert.deepEqual(incompleteRoutes, []);
});

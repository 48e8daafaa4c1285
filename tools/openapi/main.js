import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';
import { buildDocument, DOCUMENT_URL } from './buildDocument.js';

const json = JSON.stringify(await buildDocument());
await writeFile(DOCUMENT_URL, await format(json, { parser: 'json' }));

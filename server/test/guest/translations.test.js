import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { LANGUAGES } from '../../src/web/localization.js';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listKeys(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key
      : listKeys(value, `${prefix}${key}.`),
  );
}

async function readKeys(language) {
  const url = new URL(
    `../../src/web/translations/${language}.json`,
    import.meta.url,
  );
  return listKeys(JSON.parse(await readFile(url)));
}

for (const language of LANGUAGES) {
  test(`${language} has every key of any language, in each plural form`, async () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const allKeys = (await Promise.all(LANGUAGES.map(readKeys))).flat();
    const expectedKeys = allKeys.flatMap(key =>
      pluralCategories.map(form => key.replace(PLURAL_SUFFIX, `_${form}`)),
    );

    assert.deepEqual(new Set(await readKeys(language)), new Set(expectedKeys));
  });
}

import { createInstance } from 'i18next';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../dev/paths.js';

/** Returns the app's `t` for `language`, to find controls by their labels. */
export async function createTranslator(language) {
  const languageCode = new Intl.Locale(language).language;
  const directory = path.join(
    PROJECT_DIRECTORY,
    'src/translations',
    languageCode,
  );
  const namespaces = {};
  const fileNames = await readdir(directory);
  for (const fileName of fileNames.filter(name => name.endsWith('.json'))) {
    namespaces[path.parse(fileName).name] = JSON.parse(
      await readFile(path.join(directory, fileName)),
    );
  }
  return createInstance().init({
    lng: languageCode,
    resources: { [languageCode]: namespaces },
    interpolation: { escapeValue: false },
  });
}

import { getSettings } from '../deviceSettings';
import { deviceState } from '../deviceState';
import { importFile, readLocalFile } from '../localFiles';

const STORAGE_KEY = 'device:libraryAssets';

function getAssets() {
  return JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? [];
}

/** Appends `[{ file, takenAt, durationSec }]` to the device's library. */
export async function addLibraryAssets(entries) {
  const addedAssets = await Promise.all(
    entries.map(async ({ file, takenAt, durationSec = null }) => ({
      ...(await importFile('library', file)),
      isTemporaryCopy: false,
      takenAt: takenAt ?? new Date(file.lastModified).toISOString(),
      durationSec,
    })),
  );
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify([...getAssets(), ...addedAssets]),
  );
}

export const photoLibrary = {
  async listAssets({ cursor, limit }) {
    const assets = getAssets();
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + limit;
    return {
      assets: assets.slice(startIndex, endIndex),
      nextCursor: endIndex < assets.length ? String(endIndex) : null,
    };
  },

  async saveFile({ path, kind }) {
    const { size } = await readLocalFile(path);
    const fileName = path.split('/').at(-1);
    const extension = fileName.split('.').at(-1);
    if (getSettings().unsupportedExtensions.includes(extension)) {
      throw Object.assign(new Error(`extension ${extension} is unsupported`), {
        code: 'UNSUPPORTED_FORMAT',
      });
    }
    deviceState.savedFiles.push({ fileName, kind, sizeBytes: size });
  },
};

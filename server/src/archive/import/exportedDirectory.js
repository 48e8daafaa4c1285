import path from 'node:path';
import { EXPORT_MANIFEST_FILE, readExportManifest } from '../exportManifest.js';
import { foldName } from '../fileNames.js';
import { findExportedAlbumId, listAlbumChecksums } from './queries.js';
import { getSkipReason } from './skipReason.js';

async function readManifest({ config, skip }, directory) {
  try {
    return await readExportManifest(path.join(directory, EXPORT_MANIFEST_FILE));
  } catch (error) {
    const cause = getSkipReason(error, config);
    skip(
      directory,
      `Not imported, because of its ${EXPORT_MANIFEST_FILE}: ${cause}`,
    );
    return null;
  }
}

/**
 * Returns `{ album, files }` for a directory of an export, with the files in
 * the manifest's order. Without a valid manifest the audience is unknown, so
 * nothing is imported.
 */
export async function planExportedDirectory(run, directory, { mediaNames }) {
  const { db, user, skip } = run;
  const manifest = await readManifest(run, directory);
  if (!manifest) {
    return { album: null, files: [] };
  }
  const { album, libraryId } = manifest;
  // Another member's photo in the existing album must not be stored again.
  const albumId = album && (await findExportedAlbumId(db, user.id, album.id));
  const presentChecksums = await listAlbumChecksums(db, albumId);

  const namesByKey = new Map(mediaNames.map(name => [foldName(name), name]));
  const unlistedNames = new Set(mediaNames);
  const files = [];
  for (const photo of manifest.photos) {
    const { file, fileName, sha256, takenAt, lat, lon, people } = photo;
    const name = namesByKey.get(foldName(file));
    if (unlistedNames.delete(name)) {
      files.push({
        name,
        fileName,
        // A photo that the member already has takes only `fallback`.
        fallback: { takenAt, lat, lon, people },
        overrides: { takenAt, people },
        isInAlbum: presentChecksums.has(sha256),
      });
    } else {
      skip(
        `${directory}${path.sep}${file}`,
        `Listed in ${EXPORT_MANIFEST_FILE}, but missing`,
      );
    }
  }
  return {
    album: album && {
      title: album.details.title,
      exported: { ...album, libraryId },
    },
    files: [...files, ...[...unlistedNames].map(name => ({ name }))],
  };
}

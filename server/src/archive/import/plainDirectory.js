import path from 'node:path';
import { foldName } from '../fileNames.js';
import { readJsonFile } from '../files.js';
import { getAlbumTitle } from './albumTitle.js';
import { getSkipReason } from './skipReason.js';
import { parseTakeoutJson } from './takeoutJson.js';
import { isYearDirectoryName, matchTakeoutSidecars } from './takeoutNames.js';

const MAX_JSON_SIDECAR_BYTES = 1_000_000;

async function readTakeoutFiles({ config, skip }, directory, names) {
  const takeoutFiles = [];
  for (const name of names) {
    const filePath = path.join(directory, name);
    try {
      const document = await readJsonFile(filePath, MAX_JSON_SIDECAR_BYTES);
      const content = parseTakeoutJson(name, document);
      if (content) {
        takeoutFiles.push({ ...content, name });
      } else {
        skip(filePath, 'JSON that is not a Google Takeout sidecar');
      }
    } catch (error) {
      skip(filePath, getSkipReason(error, config));
    }
  }
  return takeoutFiles;
}

// digiKam and darktable write IMG.jpg.xmp; Lightroom writes IMG.xmp.
function findXmpName(xmpNamesByKey, mediaName) {
  return [mediaName, path.parse(mediaName).name]
    .map(stem => xmpNamesByKey.get(foldName(`${stem}.xmp`)))
    .find(Boolean);
}

/**
 * True for a directory that Takeout made and that is no album: a year, which
 * repeats all its photos, or the Archive, Trash or Locked Folder, which the user
 * hid. The names of those three are translated, so their sidecars identify them.
 */
function isTakeoutSystemDirectory(directory, albumFile, sidecars) {
  const title = albumFile?.title;
  const hasAlbumTitle = title && !/^Photos from \d{4}$/.test(title);
  if (sidecars.length === 0 || hasAlbumTitle) {
    return false;
  }
  return (
    isYearDirectoryName(path.basename(directory)) ||
    sidecars.every(file => file.isArchived || file.isTrashed || file.isLocked)
  );
}

/**
 * Returns `{ album, files }` for a directory that is not an export. `album` is
 * `{ title }` or null. importFile describes the elements of `files`.
 */
export async function planPlainDirectory(run, directory, names) {
  const { mediaNames, sidecarNames } = names;
  const xmpNames = sidecarNames.filter(name => /\.xmp$/i.test(name));
  const jsonNames = sidecarNames.filter(name => /\.json$/i.test(name));
  const takeoutFiles = await readTakeoutFiles(run, directory, jsonNames);
  const sidecars = takeoutFiles.filter(file => file.kind === 'photo');
  const albumFile = takeoutFiles.find(file => file.kind === 'album');

  const sidecarsByMediaName = matchTakeoutSidecars(mediaNames, sidecars);
  const xmpNamesByKey = new Map(xmpNames.map(name => [foldName(name), name]));
  const unmatchedNames = new Set([
    ...xmpNames,
    ...sidecars.map(({ name }) => name),
  ]);
  const files = mediaNames.map(name => {
    const sidecar = sidecarsByMediaName.get(name);
    const xmpName = findXmpName(xmpNamesByKey, name);
    unmatchedNames.delete(sidecar?.name);
    unmatchedNames.delete(xmpName);
    return {
      name,
      xmpName,
      fallback: sidecar?.metadata,
      isTrashed: sidecar?.isTrashed,
      isLocked: sidecar?.isLocked,
    };
  });
  for (const name of unmatchedNames) {
    run.skip(path.join(directory, name), 'A sidecar that matches no file');
  }

  const album = isTakeoutSystemDirectory(directory, albumFile, sidecars)
    ? null
    : { title: getAlbumTitle(run.root, directory, albumFile?.title) };
  return { album, files };
}

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getUserByUsername } from '../../accounts/users.js';
import { findPhotoFile } from '../../media/queries.js';
import { flushToDisk, getOriginalPath } from '../../media/storage.js';
import { getLibraryId } from '../../settings/queries.js';
import { SetupError } from '../../SetupError.js';
import { createOutputRoot } from '../durableOutput.js';
import {
  EXPORT_FORMAT_VERSION,
  EXPORT_MANIFEST_FILE,
} from '../exportManifest.js';
import { formatJson, isUnusedDirectory } from '../files.js';
import { forEachFile } from '../forEachFile.js';
import { copyIfReadable } from '../originals.js';
import { createNameAllocator, splitFileName } from './exportNames.js';
import {
  getJourneyInput,
  listAlbumsToExport,
  listPhotosInNoAlbum,
  listPhotosOfAlbum,
} from './queries.js';
import { formatXmpSidecar } from './xmpSidecar.js';

const NO_ALBUM_DIRECTORY = 'Photos in no album';

function assignFileNames(photos) {
  const allocateName = createNameAllocator();
  return photos.map(photo => ({
    ...photo,
    file: allocateName(...splitFileName(photo)),
  }));
}

function describePhoto({ file, fileName, sha256, takenAt, lat, lon, people }) {
  return {
    file,
    fileName,
    sha256: sha256.toString('hex'),
    takenAt,
    lat,
    lon,
    people,
  };
}

async function describeAlbum(db, album, photos) {
  const { id, createdAt, details, audience, owner, members } = album;
  return {
    id,
    createdAt,
    details: { ...details, journey: await getJourneyInput(db, id) },
    audience,
    owner,
    members,
    coverFiles: album.coverIds
      .map(coverId => photos.find(photo => photo.id === coverId)?.file)
      .filter(Boolean),
  };
}

async function writeSidecar(filePath, photo) {
  const xmp = formatXmpSidecar(photo);
  if (xmp) {
    await writeFile(`${filePath}.xmp`, xmp, { flush: true });
  }
}

async function exportPhoto(run, directory, photo) {
  const { config, db, progress, report } = run;
  const sourcePath = getOriginalPath(config, photo);
  const targetPath = path.join(directory, photo.file);
  const { isCopied, damage } = await copyIfReadable(
    sourcePath,
    targetPath,
    photo.sha256,
  );
  if (isCopied) {
    report.fileCount += 1;
    await writeSidecar(targetPath, photo);
  }
  // A photo that was deleted during the export is not a problem.
  if (damage && (await findPhotoFile(db, photo.id))) {
    report.problems.push({ path: photo.originalPath, reason: damage });
  }
  progress?.increment();
}

async function exportDirectory(run, directory, album, unnamedPhotos) {
  const photos = assignFileNames(unnamedPhotos);
  const manifest = {
    formatVersion: EXPORT_FORMAT_VERSION,
    libraryId: run.libraryId,
    album: album && (await describeAlbum(run.db, album, photos)),
    photos: photos.map(describePhoto),
  };
  await mkdir(directory);
  // First, so that an import of an interrupted export still knows the audience.
  await writeFile(
    path.join(directory, EXPORT_MANIFEST_FILE),
    formatJson(manifest),
    { flush: true },
  );
  await forEachFile(photos, photo => exportPhoto(run, directory, photo));
  await flushToDisk(directory);
}

/**
 * Writes a directory for each album that the user can see, and one for their
 * other photos. Returns `{ albumCount, fileCount, problems }`, where a problem
 * is `{ path, reason }`.
 */
export async function exportLibrary(
  { config, db },
  { directory, username, progress },
) {
  const user = await getUserByUsername(db, username);
  if (!(await isUnusedDirectory(directory))) {
    throw new SetupError(
      `${directory} is not empty, and export overwrites nothing. Pass a new directory.`,
    );
  }
  await createOutputRoot(directory);

  const albums = await listAlbumsToExport(db, user.id);
  const otherPhotos = await listPhotosInNoAlbum(db, user.id);
  const report = { albumCount: albums.length, fileCount: 0, problems: [] };
  const run = {
    config,
    db,
    progress,
    report,
    libraryId: await getLibraryId(db),
  };
  progress?.start(
    albums.reduce((sum, album) => sum + album.photoCount, otherPhotos.length),
  );

  const allocateName = createNameAllocator();
  const noAlbumPath = path.join(directory, allocateName(NO_ALBUM_DIRECTORY));
  if (otherPhotos.length > 0) {
    await exportDirectory(run, noAlbumPath, null, otherPhotos);
  }
  for (const album of albums) {
    const albumPath = path.join(directory, allocateName(album.details.title));
    await exportDirectory(
      run,
      albumPath,
      album,
      await listPhotosOfAlbum(db, album.id),
    );
  }
  await flushToDisk(directory);
  return report;
}

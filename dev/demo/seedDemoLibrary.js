import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createAlbum } from '../../server/src/albums/mutations.js';
import { setAlbumCreationTime } from '../../server/src/archive/import/queries.js';
import { withLibraryLock } from '../../server/src/database/transaction.js';
import { listJobs } from '../../server/src/jobs/queue.js';
import { startWorker } from '../../server/src/jobs/worker.js';
import { ingestFile } from '../../server/src/media/ingest.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { ALBUMS, PHOTOS_IN_NO_ALBUM } from './albums.js';
import { planFiles } from './planFiles.js';
import { seedMembers } from './seedMembers.js';
import { writeDemoFile } from './writeDemoFile.js';

const TRANSCODE_TIMEOUT_MS = 180_000;

function insertAlbum({ db }, album, userIds) {
  const { owner, members = [], stops = [], legModes = [] } = album;
  const fields = {
    title: album.title,
    audience: album.audience,
    memberIds: members.map(username => userIds[username]),
    placeName: album.placeName,
    journey: { stops, legModes },
  };
  return withLibraryLock(db, async client => {
    const albumId = await createAlbum(client, userIds[owner], fields);
    await setAlbumCreationTime(
      client,
      albumId,
      album.createdAt ?? album.days[0].date,
    );
    return albumId;
  });
}

async function transcodeVideos(context) {
  const worker = startWorker(context);
  try {
    await waitUntil(async () => {
      const { pendingCount } = await listJobs(context.db, { limit: 1 });
      return pendingCount === 0;
    }, TRANSCODE_TIMEOUT_MS);
  } finally {
    await worker.stop();
  }
}

/** Fills an empty library that has place data, through the real ingest code. */
export async function seedDemoLibrary(context) {
  const userIds = await seedMembers(context);
  const sourceDirectory = await mkdtemp(path.join(tmpdir(), 'homeroll-seed-'));
  let fileCount = 0;

  async function addFile(file, albumId) {
    const { fileName, username, takenAt, lat, lon } = file;
    const sourcePath = path.join(sourceDirectory, fileName);
    await writeDemoFile(file, sourcePath);
    await ingestFile(context, {
      sourcePath,
      fileName,
      uploaderId: userIds[username],
      albumId,
      shouldWriteEvent: false,
      // The videos have no metadata of their own.
      fallback: { takenAt, lat, lon },
    });
  }

  async function addFiles(collection, albumId) {
    const files = planFiles(collection, fileCount);
    fileCount += files.length;
    await Promise.all(files.map(file => addFile(file, albumId)));
  }

  try {
    for (const album of ALBUMS) {
      await addFiles(album, await insertAlbum(context, album, userIds));
    }
    await addFiles(PHOTOS_IN_NO_ALBUM);
  } finally {
    await rm(sourceDirectory, { recursive: true });
  }
  await transcodeVideos(context);
}

import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { importDirectory } from '../../src/archive/import/importDirectory.js';

const scratchDirectory = await mkdtemp(path.join(tmpdir(), 'homeroll-test-'));
after(() => rm(scratchDirectory, { recursive: true, force: true }));

/**
 * Returns a new directory with `files`, which maps a relative path to bytes,
 * text, an object to write as JSON, or a promise of one of these.
 */
export async function createTree(files = {}) {
  const root = await mkdtemp(path.join(scratchDirectory, 'tree-'));
  for (const [relativePath, value] of Object.entries(files)) {
    const content = await value;
    const isJson = typeof content === 'object' && !Buffer.isBuffer(content);
    const filePath = path.join(root, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, isJson ? JSON.stringify(content) : content);
  }
  return root;
}

/** Imports `directory` as `user`, and returns the report of a complete run. */
export async function importAs(server, user, directory, options) {
  const report = await importDirectory(server.context, {
    directory,
    username: user.username,
    ...options,
  });
  if (report.stopReason && !options?.signal) {
    throw report.stopReason;
  }
  return report;
}

/** Imports `files`, as createTree takes them, for a new user of `server`. */
export async function importTree(server, files, options) {
  const user = await server.addUser();
  const directory = await createTree(files);
  const report = await importAs(server, user, directory, options);
  return { user, directory, report };
}

/** Returns the albums that `user` owns, by title, each with its `photos`. */
export async function listOwnAlbums(user) {
  const { albums } = (await user.get('/albums')).json();
  const ownAlbums = [];
  for (const { id } of albums.filter(album => album.ownerId === user.id)) {
    ownAlbums.push({
      ...(await user.get(`/albums/${id}`)).json(),
      photos: (await user.get(`/albums/${id}/photos`)).json().photos,
    });
  }
  return ownAlbums.sort((a, b) => a.title.localeCompare(b.title));
}

/** Returns `[title, fileNames]` for each album that `user` owns. */
export async function listAlbumContents(user) {
  return (await listOwnAlbums(user)).map(({ title, photos }) => [
    title,
    photos.map(photo => photo.fileName),
  ]);
}

/** Returns the sorted checksums of the photos that `user` uploaded. */
export async function listChecksums(db, user) {
  const { rows } = await db.query(
    `SELECT encode(sha256, 'hex') AS checksum FROM photos
     WHERE uploader_id = $1 ORDER BY checksum`,
    [user.id],
  );
  return rows.map(row => row.checksum);
}

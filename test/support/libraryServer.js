import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MEMBERS } from '../../dev/demo/members.js';
import { createLibraryConfig, deleteLibrary } from '../../dev/library.js';
import { findFreePort } from '../../dev/ports.js';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { createSession } from '../../server/src/accounts/sessions.js';
import { getUserByUsername } from '../../server/src/accounts/users.js';
import { ingestFile } from '../../server/src/media/ingest.js';
import { startPrefixProxy } from '../../server/test/support/prefixProxy.js';
import { createApiClient } from '../../server/test/support/testServer.js';
import { cloneLibrary } from './cloneLibrary.js';

async function getUsers(db) {
  const users = await Promise.all(
    MEMBERS.map(({ username }) => getUserByUsername(db, username)),
  );
  return Object.fromEntries(users.map(user => [user.username, user]));
}

async function startSso(context) {
  // The provider library is slow to load, and few tests need it.
  const { enableSso } = await import('../../dev/server/enableSso.js');
  return enableSso(context);
}

/** Starts the dev server on a private copy of the library named `library`. */
export async function startLibraryServer({
  library: libraryName,
  hasSso,
  hasPathPrefix,
}) {
  const library = await cloneLibrary(libraryName);
  const port = await findFreePort();
  const directUrl = `http://127.0.0.1:${port}`;
  const proxy = hasPathPrefix ? await startPrefixProxy() : null;
  proxy?.setTarget(directUrl);
  const baseUrl = proxy?.baseUrl ?? directUrl;
  const { app, context, faults, close } = await startDevServer(
    createLibraryConfig(library, {
      HOST: '127.0.0.1',
      PORT: port,
      PUBLIC_URL: baseUrl,
    }),
  );
  const provider = hasSso ? await startSso(context) : null;
  const users = libraryName === 'new' ? {} : await getUsers(context.db);

  function signIn(username) {
    return createSession(context.db, users[username].id);
  }

  async function callApi(username, method, url, body) {
    const { accessToken } = await signIn(username);
    const response = await createApiClient(app, accessToken).request(
      method,
      url,
      { body },
    );
    if (response.statusCode >= 300) {
      throw new Error(
        `${method} ${url} returned ${response.statusCode}: ${response.body}`,
      );
    }
    return response.body ? response.json() : null;
  }

  return {
    baseUrl,
    callApi,
    context,
    faults,
    provider,
    signIn,
    users,

    async findAlbum(username, title) {
      const { albums } = await callApi(username, 'GET', '/albums');
      return albums.find(album => album.title.startsWith(title));
    },

    async addFile({ username, albumId, content, fileName = 'photo.jpg' }) {
      const sourcePath = path.join(library.dataDirectory, randomUUID());
      await writeFile(sourcePath, content);
      const { photoId } = await ingestFile(context, {
        sourcePath,
        fileName,
        uploaderId: users[username].id,
        albumId,
      });
      return photoId;
    },

    async close() {
      await provider?.close();
      await proxy?.close();
      await close();
      await deleteLibrary(library);
    },
  };
}

export const ALBUM_TITLE = 'Coast 2023';

/** Creates an album that mum owns and every member can see. */
export function createAlbum(server, fields) {
  return server.callApi('mum', 'POST', '/albums', {
    title: ALBUM_TITLE,
    audience: 'everyone',
    ...fields,
  });
}

/**
 * Adds `contents`, promises of file bytes, to `album`, and returns their photo
 * ids. The files are added concurrently, so only capture times fix their order.
 */
export function addFiles(server, album, contents, username = 'mum') {
  return Promise.all(
    contents.map(async content =>
      server.addFile({ username, albumId: album.id, content: await content }),
    ),
  );
}

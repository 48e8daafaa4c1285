import contentDisposition from 'content-disposition';
import assert from 'node:assert/strict';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { ingestFile } from '../../src/media/ingest.js';
import { createRendition } from '../../src/media/missingRenditions.js';
import { findPhotoFile } from '../../src/media/queries.js';
import { getRenditionPath } from '../../src/media/storage.js';
import { assertApiError, createTestAlbum } from '../support/fixtures.js';
import { listStoredFiles } from '../support/mediaAssertions.js';
import { createJpeg } from '../support/mediaFixtures.js';
import { createTestServer } from '../support/testServer.js';
import { uploadPhoto } from '../support/uploadClient.js';
import { waitUntilBlocked } from '../support/waitUntilBlocked.js';

const server = await createTestServer();
after(() => server.close());
const { context, owner, member, outsider, anonymous } = server;

async function uploadJpeg(fields) {
  const content = await createJpeg();
  const photo = await uploadPhoto(server, owner, { content, ...fields });
  return { content, photo };
}

async function listPhotoFiles(photo, directory = '') {
  const filePaths = await listStoredFiles(context, directory);
  return filePaths.filter(filePath => filePath.includes(photo.id.slice(-12)));
}

function listOriginals(user) {
  return listStoredFiles(context, `originals/${user.username}`);
}

async function downloadBytes(url) {
  return (await owner.get(url)).rawPayload;
}

describe('originals', () => {
  it('are stored by user and year under a recognisable name', async () => {
    const content = await createJpeg({ takenAt: '2019:09:26 16:38:00' });
    const photo = await uploadPhoto(server, owner, {
      content,
      fileName: 'IMG_0042.HEIC',
    });

    const [filePath] = await listPhotoFiles(photo, 'originals');
    assert.match(filePath, /originals\/owner\/2019\/IMG_0042-\w{12}\.jpg$/);
    assert.deepEqual(await readFile(filePath), content);
  });

  for (const fileName of [
    '가족, 写真.jpg',
    'fin de journée.jpg',
    '100% "a".jpg',
  ]) {
    it(`download under the name ${fileName}`, async () => {
      const { photo } = await uploadJpeg({ fileName });
      const response = await owner.get(photo.originalUrl);
      const header = response.headers['content-disposition'];
      assert.equal(
        contentDisposition.parse(header).parameters.filename,
        fileName,
      );
    });
  }

  it('stay apart when two images share a name', async () => {
    const first = await uploadJpeg({ fileName: 'DSC_0001.JPG' });
    const second = await uploadJpeg({ fileName: 'DSC_0001.JPG' });

    assert.deepEqual(
      await downloadBytes(first.photo.originalUrl),
      first.content,
    );
    assert.deepEqual(
      await downloadBytes(second.photo.originalUrl),
      second.content,
    );
  });

  it('leave storage with their renditions when the photo is deleted', async () => {
    const { photo } = await uploadJpeg();
    assert.equal((await listPhotoFiles(photo)).length, 3);

    await owner.delete(`/photos/${photo.id}`);

    assert.deepEqual(await listPhotoFiles(photo), []);
  });
});

describe('duplicates', () => {
  it('are one stored file in both albums', async () => {
    const user = await server.addUser();
    const albumIds = [
      (await createTestAlbum(user)).id,
      (await createTestAlbum(user)).id,
    ];
    const content = await createJpeg();

    await uploadPhoto(server, user, { content, albumId: albumIds[0] });
    const photo = await uploadPhoto(server, user, {
      content,
      albumId: albumIds[1],
    });

    assert.deepEqual(photo.albumIds.toSorted(), albumIds.toSorted());
    assert.equal((await listOriginals(user)).length, 1);
  });

  it('are one stored file when they arrive concurrently', async () => {
    const user = await server.addUser();
    const content = await createJpeg();

    const photos = await Promise.all(
      [1, 2, 3].map(() => uploadPhoto(server, user, { content })),
    );

    assert.equal(new Set(photos.map(photo => photo.id)).size, 1);
    assert.equal((await listOriginals(user)).length, 1);
  });

  it('from another member are a separate photo', async () => {
    const { content, photo } = await uploadJpeg();
    const memberPhoto = await uploadPhoto(server, member, { content });
    assert.notEqual(memberPhoto.id, photo.id);
  });

  it('repair a damaged original', async () => {
    const { content, photo } = await uploadJpeg();
    const [filePath] = await listPhotoFiles(photo, 'originals');
    await writeFile(filePath, Buffer.alloc(content.length));

    await uploadPhoto(server, owner, { content });

    assert.deepEqual(await downloadBytes(photo.originalUrl), content);
  });

  it('become a new photo if the first is deleted during their upload', async () => {
    const { content, photo } = await uploadJpeg();
    const deletion = await server.db.connect();
    await deletion.query('BEGIN');
    await deletion.query('DELETE FROM photos WHERE id = $1', [photo.id]);

    const upload = uploadPhoto(server, owner, { content });
    await waitUntilBlocked(server.db);
    await deletion.query('COMMIT');
    deletion.release();
    const oldFilePaths = await listPhotoFiles(photo);
    await Promise.all(oldFilePaths.map(filePath => rm(filePath)));

    assert.deepEqual(await downloadBytes((await upload).originalUrl), content);
  });
});

describe('ingestFile', () => {
  async function createRequest(fields) {
    const content = await createJpeg();
    const sourcePath = path.join(
      context.config.dataDirectory,
      'line\nbreak.jpg',
    );
    await writeFile(sourcePath, content);
    return {
      content,
      sourcePath,
      fileName: 'a.jpg',
      uploaderId: owner.id,
      ...fields,
    };
  }

  it('leaves its source unchanged', async () => {
    const request = await createRequest();
    await ingestFile(context, request);
    assert.deepEqual(await readFile(request.sourcePath), request.content);
  });

  it('reports a duplicate', async () => {
    const request = await createRequest();
    const { photoId, isDuplicate } = await ingestFile(context, request);

    assert.equal(isDuplicate, false);
    assert.deepEqual(await ingestFile(context, request), {
      photoId,
      isDuplicate: true,
    });
  });

  it('writes no event if shouldWriteEvent is false', async () => {
    const album = await createTestAlbum(owner);
    const { cursor } = (await member.get('/events')).json();

    await ingestFile(
      context,
      await createRequest({ albumId: album.id, shouldWriteEvent: false }),
    );

    const response = await member.get('/events', { query: { cursor } });
    assert.deepEqual(response.json().events, []);
  });
});

for (const urlField of ['thumbUrl', 'displayUrl', 'originalUrl']) {
  describe(`GET ${urlField}`, () => {
    it('needs a session', async () => {
      const { photo } = await uploadJpeg();
      assertApiError(
        await anonymous.get(photo[urlField]),
        401,
        'UNAUTHENTICATED',
      );
    });

    it('is refused as soon as the album is hidden', async () => {
      const album = await createTestAlbum(owner);
      const { photo } = await uploadJpeg({ albumId: album.id });
      assert.equal((await outsider.get(photo[urlField])).statusCode, 200);

      await owner.patch(`/albums/${album.id}`, { audience: 'private' });

      assertApiError(await outsider.get(photo[urlField]), 404, 'NOT_FOUND');
    });

    it('answers 304 for a matching ETag', async () => {
      const { photo } = await uploadJpeg();
      const { etag } = (await owner.get(photo[urlField])).headers;
      const response = await owner.get(photo[urlField], {
        headers: { 'if-none-match': etag },
      });
      assert.equal(response.statusCode, 304);
    });

    it('answers a range with those bytes', async () => {
      const { photo } = await uploadJpeg();
      const content = await downloadBytes(photo[urlField]);
      const response = await owner.get(photo[urlField], {
        headers: { range: 'bytes=10-19' },
      });
      assert.equal(response.statusCode, 206);
      assert.deepEqual(response.rawPayload, content.subarray(10, 20));
    });
  });
}

it('answers 416 for a range past the end', async () => {
  const { photo } = await uploadJpeg();
  const response = await owner.get(photo.originalUrl, {
    headers: { range: 'bytes=999999-' },
  });
  assertApiError(response, 416, 'RANGE_NOT_SATISFIABLE');
});

for (const urlField of ['thumbUrl', 'displayUrl']) {
  it(`regenerates the missing file of ${urlField}`, async () => {
    const { photo } = await uploadJpeg();
    const expectedContent = await downloadBytes(photo[urlField]);
    const filePaths = await listPhotoFiles(photo, 'renditions');
    await Promise.all(filePaths.map(filePath => rm(filePath)));

    assert.deepEqual(await downloadBytes(photo[urlField]), expectedContent);
  });
}

it('stores no rendition of a photo that was deleted while it rendered', async () => {
  const { photo } = await uploadJpeg();
  const photoFile = await findPhotoFile(context.db, photo.id);
  await rm(getRenditionPath(context.config, photoFile, 'display'));
  await context.db.query('DELETE FROM photos WHERE id = $1', [photo.id]);

  await createRendition(context, photoFile, 'display');

  const filePaths = await listPhotoFiles(photo, 'renditions');
  assert.doesNotMatch(filePaths.join(), /display/);
});

import { MAX_UPLOAD_BYTES } from '@homeroll/common/limits';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { getUploadPath, hasFile } from '../../src/media/storage.js';
import { assertApiError, createTestAlbum } from '../support/fixtures.js';
import { createJpeg } from '../support/mediaFixtures.js';
import { createTestServer } from '../support/testServer.js';
import {
  completeUpload,
  createUpload,
  requestUploadCreation,
  sendChunk,
  sendFile,
  sendTusRequest,
} from '../support/uploadClient.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

const server = await createTestServer();
after(() => server.close());
const { app, owner, member } = server;
const { headers } = owner;

async function createJpegUpload() {
  const content = await createJpeg();
  const uploadPath = await createUpload(app, headers, {
    sizeBytes: content.length,
    fileName: 'photo.jpg',
  });
  return { content, uploadPath };
}

async function sendJpeg() {
  return sendFile(app, headers, { content: await createJpeg() });
}

function requestOffset(uploadPath) {
  return sendTusRequest(app, headers, { method: 'HEAD', url: uploadPath });
}

function getFilePath(uploadPath) {
  return getUploadPath(server.context.config, path.basename(uploadPath));
}

describe('creation', () => {
  it('returns a location that keeps a path prefix', async () => {
    const response = await requestUploadCreation(app, headers, {
      sizeBytes: 1,
      fileName: 'a.jpg',
    });
    const url = new URL(
      response.headers.location,
      'http://localhost/photos/api/v1/uploads',
    );
    assert.match(url.pathname, /^\/photos\/api\/v1\/uploads\/[\w-]+$/);
  });

  it('refuses a file above the limit', async () => {
    const response = await requestUploadCreation(app, headers, {
      sizeBytes: MAX_UPLOAD_BYTES + 1,
      fileName: 'a.mp4',
    });
    assertApiError(response, 413, 'FILE_TOO_LARGE');
  });

  it('needs a session', async () => {
    const response = await requestUploadCreation(
      app,
      {},
      { sizeBytes: 1, fileName: 'a.jpg' },
    );
    assertApiError(response, 401, 'UNAUTHENTICATED');
  });
});

describe('chunks', () => {
  it('resume at the offset after a dropped connection', async () => {
    const { content, uploadPath } = await createJpegUpload();
    const request = http.request(new URL(uploadPath, await server.listen()), {
      method: 'PATCH',
      headers: {
        ...headers,
        'tus-resumable': '1.0.0',
        'content-type': 'application/offset+octet-stream',
        'content-length': content.length,
        'upload-offset': 0,
      },
    });
    request.write(content.subarray(0, 100));
    await waitUntil(async () => (await stat(getFilePath(uploadPath))).size > 0);
    await assert.rejects(once(request.destroy(), 'close'));

    const offset = Number(
      (await requestOffset(uploadPath)).headers['upload-offset'],
    );
    await sendChunk(app, headers, {
      uploadPath,
      offset,
      chunk: content.subarray(offset),
    });
    const photo = (await completeUpload(app, headers, { uploadPath })).json();

    assert.equal(offset, 100);
    assert.deepEqual((await owner.get(photo.originalUrl)).rawPayload, content);
  });

  it('are refused at a wrong offset', async () => {
    const { content, uploadPath } = await createJpegUpload();
    const response = await sendChunk(app, headers, {
      uploadPath,
      offset: 5,
      chunk: content.subarray(5),
    });
    assertApiError(response, 409, 'UPLOAD_OFFSET_MISMATCH');
  });

  it('are refused past the declared length', async () => {
    const { content, uploadPath } = await createJpegUpload();
    const response = await sendChunk(app, headers, {
      uploadPath,
      offset: 0,
      chunk: Buffer.concat([content, content]),
    });
    assertApiError(response, 400, 'INVALID_INPUT');
  });
});

describe('completion', () => {
  it('is refused while bytes are missing', async () => {
    const { uploadPath } = await createJpegUpload();
    assertApiError(
      await completeUpload(app, headers, { uploadPath }),
      409,
      'UPLOAD_INCOMPLETE',
    );
  });

  it("deletes the upload's file", async () => {
    const uploadPath = await sendJpeg();
    await completeUpload(app, headers, { uploadPath });
    assert.equal(await hasFile(getFilePath(uploadPath)), false);
  });

  it('leaves the offset at the end, for a client that lost the response', async () => {
    const uploadPath = await sendJpeg();
    const photo = (await completeUpload(app, headers, { uploadPath })).json();
    const response = await requestOffset(uploadPath);
    assert.equal(response.headers['upload-offset'], String(photo.sizeBytes));
  });

  it('counts one photo in the events when it is repeated', async () => {
    const album = await createTestAlbum(owner);
    const { cursor } = (await member.get('/events')).json();
    const completion = { uploadPath: await sendJpeg(), albumId: album.id };

    await completeUpload(app, headers, completion);
    const response = await completeUpload(app, headers, completion);

    const { events } = (
      await member.get('/events', { query: { cursor } })
    ).json();
    assert.equal(response.statusCode, 200);
    assert.deepEqual(
      events.map(event => event.photoCount),
      [1],
    );
  });

  it('gives concurrent requests the same photo', async () => {
    const uploadPath = await sendJpeg();
    const responses = await Promise.all(
      [1, 2, 3].map(() => completeUpload(app, headers, { uploadPath })),
    );
    const photoIds = responses.map(response => response.json().id);
    assert.ok(photoIds[0]);
    assert.equal(new Set(photoIds).size, 1);
  });

  it('keeps the photo when its album has been deleted', async () => {
    const album = await createTestAlbum(member);
    const uploadPath = await sendJpeg();
    await member.delete(`/albums/${album.id}`);

    const response = await completeUpload(app, headers, {
      uploadPath,
      albumId: album.id,
    });
    assert.deepEqual(response.json().albumIds, []);
  });

  it('adds nothing to an album that the uploader cannot see', async () => {
    const album = await createTestAlbum(member, { audience: 'private' });
    await completeUpload(app, headers, {
      uploadPath: await sendJpeg(),
      albumId: album.id,
    });
    assert.equal(
      (await member.get(`/albums/${album.id}`)).json().photoCount,
      0,
    );
  });
});

it('deletes the file of a cancelled upload', async () => {
  const uploadPath = await sendJpeg();
  const response = await sendTusRequest(app, headers, {
    method: 'DELETE',
    url: uploadPath,
  });
  assert.equal(response.statusCode, 204);
  assert.equal(await hasFile(getFilePath(uploadPath)), false);
});

describe("another member's upload", () => {
  for (const method of ['HEAD', 'PATCH', 'DELETE']) {
    it(`is not found by ${method}`, async () => {
      const response = await sendTusRequest(app, member.headers, {
        method,
        url: await sendJpeg(),
      });
      assert.equal(response.statusCode, 404);
    });
  }

  it('cannot be completed', async () => {
    const response = await completeUpload(app, member.headers, {
      uploadPath: await sendJpeg(),
    });
    assertApiError(response, 404, 'NOT_FOUND');
  });
});

it('never answers malformed tus headers with a server error', async () => {
  const { uploadPath } = await createJpegUpload();
  const route = fc.constantFrom(
    { method: 'POST', url: '/api/v1/uploads' },
    { method: 'PATCH', url: uploadPath },
  );
  const headerName = fc.constantFrom(
    'upload-length',
    'upload-offset',
    'upload-metadata',
    'upload-defer-length',
    'upload-concat',
    'content-type',
  );
  const headerValue = fc.oneof(
    fc.constantFrom(
      '',
      '0',
      '1',
      '-1',
      '.0',
      '1e99',
      'partial',
      'filename',
      'filename AA==',
      'application/offset+octet-stream',
    ),
    fc.string(),
  );
  await fc.assert(
    fc.asyncProperty(
      route,
      fc.dictionary(headerName, headerValue, { maxKeys: 3 }),
      async (request, tusHeaders) => {
        const response = await sendTusRequest(
          app,
          { ...headers, 'upload-length': '1' },
          { ...request, headers: tusHeaders },
        );
        assert.ok(response.statusCode < 500, response.body);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

import assert from 'node:assert/strict';

const UPLOADS_PATH = '/api/v1/uploads';

export function sendTusRequest(app, headers, request) {
  return app.inject({
    ...request,
    headers: { ...headers, 'tus-resumable': '1.0.0', ...request.headers },
  });
}

export function requestUploadCreation(app, headers, { sizeBytes, fileName }) {
  return sendTusRequest(app, headers, {
    method: 'POST',
    url: UPLOADS_PATH,
    headers: {
      'upload-length': String(sizeBytes),
      'upload-metadata': `filename ${Buffer.from(fileName).toString('base64')}`,
    },
  });
}

/** Creates an upload and returns its path. */
export async function createUpload(app, headers, file) {
  const response = await requestUploadCreation(app, headers, file);
  return new URL(response.headers.location, `http://localhost${UPLOADS_PATH}`)
    .pathname;
}

export function sendChunk(app, headers, { uploadPath, offset, chunk }) {
  return sendTusRequest(app, headers, {
    method: 'PATCH',
    url: uploadPath,
    headers: {
      'content-type': 'application/offset+octet-stream',
      'upload-offset': String(offset),
    },
    payload: chunk,
  });
}

export function completeUpload(app, headers, { uploadPath, albumId }) {
  return app.inject({
    method: 'POST',
    url: `${uploadPath}/complete`,
    headers,
    payload: { albumId },
  });
}

/** Sends all of `content` without completing it, and returns the upload's path. */
export async function sendFile(
  app,
  headers,
  { content, fileName = 'photo.jpg' },
) {
  const uploadPath = await createUpload(app, headers, {
    sizeBytes: content.length,
    fileName,
  });
  await sendChunk(app, headers, { uploadPath, offset: 0, chunk: content });
  return uploadPath;
}

/** Uploads `content` as the app does, and returns the completion's response. */
export async function uploadFile(app, headers, { albumId, ...file }) {
  const uploadPath = await sendFile(app, headers, file);
  return completeUpload(app, headers, { uploadPath, albumId });
}

/** Uploads as a user of createTestServer, and returns the Photo. */
export async function uploadPhoto(server, user, file) {
  const response = await uploadFile(server.app, user.headers, file);
  assert.equal(response.statusCode, 200, response.body);
  return response.json();
}

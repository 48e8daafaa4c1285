import { createErrorResponse, stubApi } from './apiStub';
import { buildPhoto } from './fixtures';

let fileCount = 0;

/** A picked file. The fake file system reads it as zeros. */
export function buildLocalFile(overrides) {
  fileCount += 1;
  return {
    uri: `file:///picked/${fileCount}`,
    fileName: `IMG_${fileCount}.jpg`,
    sizeBytes: 1000,
    kind: 'image',
    isTemporaryCopy: true,
    ...overrides,
  };
}

function createOffsetResponse(offset) {
  const headers = { 'Upload-Offset': String(offset) };
  return new Response(null, { status: 204, headers });
}

/**
 * Stubs the upload routes. `interceptRoute(route, interceptor)` awaits
 * `interceptor(request, callNumber)` before each request to `route`; a value
 * that it returns replaces the response, and an error drops the connection.
 */
export function stubUploads() {
  const offsetsById = new Map();
  let uploadCount = 0;

  const requireUpload = handler => request =>
    offsetsById.has(request.params.id)
      ? handler(request, request.params.id)
      : createErrorResponse(404, 'NOT_FOUND');

  const handlers = {
    'POST /uploads': () => {
      uploadCount += 1;
      offsetsById.set(String(uploadCount), 0);
      const headers = { Location: `uploads/${uploadCount}` };
      return new Response(null, { status: 201, headers });
    },
    'HEAD /uploads/:id': requireUpload((request, id) =>
      createOffsetResponse(offsetsById.get(id)),
    ),
    'PATCH /uploads/:id': requireUpload(({ headers, body }, id) => {
      if (Number(headers['upload-offset']) !== offsetsById.get(id)) {
        return createErrorResponse(409, 'UPLOAD_OFFSET_MISMATCH');
      }
      offsetsById.set(id, offsetsById.get(id) + (body?.length ?? 0));
      return createOffsetResponse(offsetsById.get(id));
    }),
    'DELETE /uploads/:id': requireUpload((request, id) => {
      offsetsById.delete(id);
      const headers = { 'Tus-Resumable': '1.0.0' };
      return new Response(null, { status: 204, headers });
    }),
    'POST /uploads/:id/complete': requireUpload(({ body }) =>
      buildPhoto({ albumIds: [body.albumId] }),
    ),
  };
  const server = stubApi(handlers);

  function interceptRoute(route, interceptor) {
    let callNumber = 0;
    server.addRoutes({
      [route]: async request => {
        callNumber += 1;
        const response = await interceptor(request, callNumber);
        return response || handlers[route](request);
      },
    });
  }

  return {
    ...server,
    interceptRoute,
    offsetsById,
    /** The `Upload-Offset` of each chunk request so far. */
    getChunkOffsets: () =>
      server
        .getRequests('PATCH /uploads/:id')
        .map(({ headers }) => Number(headers['upload-offset'])),
  };
}

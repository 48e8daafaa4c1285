import { MAX_UPLOAD_BYTES } from '@homeroll/common/limits';
import { Server } from '@tus/server';
import { mkdir, statfs } from 'node:fs/promises';
import { v7 as createUuid } from 'uuid';
import { ApiError } from '../http/ApiError.js';
import { normalizeFileName } from '../media/fileName.js';
import { getUploadDirectory } from '../media/storage.js';
import { UploadStore } from './UploadStore.js';

// Room for renditions, and for PostgreSQL if it shares the disk.
const RESERVED_BYTES = 50_000_000;

const ERROR_CODES_BY_TUS_STATUS = {
  404: 'NOT_FOUND',
  409: 'UPLOAD_OFFSET_MISMATCH',
  410: 'NOT_FOUND',
  500: 'INTERNAL_ERROR',
};

const TUS_RESPONSE_HEADERS = [
  'location',
  'tus-resumable',
  'upload-length',
  'upload-offset',
];

async function assertAcceptableSize({ dataDirectory }, sizeBytes) {
  if (!Number.isInteger(sizeBytes)) {
    throw new ApiError('INVALID_INPUT', 'Upload-Length must be an integer');
  }
  if (sizeBytes > MAX_UPLOAD_BYTES) {
    throw new ApiError(
      'FILE_TOO_LARGE',
      `sizeBytes ${sizeBytes} exceeds MAX_UPLOAD_BYTES ${MAX_UPLOAD_BYTES}`,
    );
  }
  const { bavail, bsize } = await statfs(dataDirectory);
  // Completion copies the upload before it deletes it.
  if (bavail * bsize < 2 * sizeBytes + RESERVED_BYTES) {
    throw new ApiError(
      'STORAGE_FULL',
      'The server has too little free disk space for this file',
    );
  }
}

function createWebRequest(request, chunks) {
  const uploadPath = request.params.id ? `/${request.params.id}` : '';
  return new Request(`http://localhost/uploads${uploadPath}`, {
    method: request.method,
    headers: Object.entries(request.headers).filter(([name]) =>
      /^(content-|tus-|upload-)/.test(name),
    ),
    // Unlike Readable.toWeb, this applies backpressure by reading on demand.
    body: request.method === 'PATCH' ? ReadableStream.from(chunks) : null,
    duplex: 'half',
  });
}

/** Returns a Fastify handler of the tus protocol. The caller authorizes. */
export async function createTusHandler(context) {
  const { config } = context;
  // The store's own attempt ends the process if it fails, as on a full disk.
  await mkdir(getUploadDirectory(config), { recursive: true });
  const userIdsByRequest = new WeakMap();

  const server = new Server({
    path: '/uploads',
    datastore: new UploadStore(context),
    namingFunction: () => createUuid(),
    // Relative to the request's URL, so it keeps a proxy's path prefix.
    generateUrl: (webRequest, { id }) => `uploads/${id}`,
    async onUploadCreate(webRequest, { size, metadata }) {
      await assertAcceptableSize(config, size);
      return {
        metadata: {
          userId: userIdsByRequest.get(webRequest),
          fileName: normalizeFileName(metadata?.filename ?? ''),
        },
      };
    },
    onResponseError(webRequest, error) {
      // The protocol's own errors are plain objects, and become the response.
      if (error instanceof Error && !error.status_code) {
        throw error;
      }
    },
  });

  return async function handleTusRequest(request, reply) {
    const chunks = request.raw.iterator({ destroyOnReturn: false });
    const webRequest = createWebRequest(request, chunks);
    userIdsByRequest.set(webRequest, request.user.id);
    const response = await server.handleWeb(webRequest).finally(() => {
      // The unread rest of a failed chunk would block its connection.
      chunks.return().then(() => request.raw.resume());
    });

    for (const name of TUS_RESPONSE_HEADERS) {
      if (response.headers.has(name)) {
        reply.header(name, response.headers.get(name));
      }
    }
    if (!response.ok) {
      // A 413 would read as a proxy's request for smaller chunks, so a chunk
      // that overruns Upload-Length is invalid input like the rest.
      throw new ApiError(
        ERROR_CODES_BY_TUS_STATUS[response.status] ?? 'INVALID_INPUT',
        (await response.text()).trim(),
      );
    }
    return reply.code(response.status).send();
  };
}

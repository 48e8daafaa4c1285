import send from '@fastify/send';
import contentDisposition from 'content-disposition';
import { readFile } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { ApiError } from '../http/ApiError.js';
import { createMissingOriginalError } from './mediaErrors.js';
import { createRendition, requestDisplayVideo } from './missingRenditions.js';
import { getPhotoFile } from './queries.js';
import {
  getOriginalPath,
  getRenditionPath,
  ignoreMissingFile,
} from './storage.js';

// For small files, this costs less CPU time than fs/promises.
const readFileAsync = promisify(readFile);

const IMAGE_TYPES_BY_VARIANT = {
  thumbnail: 'image/webp',
  display: 'image/jpeg',
};

// A photo's pixels never change. `private` keeps them out of shared caches.
const CACHE_CONTROL = 'private, max-age=31536000, immutable';

// Each read waits for the thread pool. This size takes a display image in one.
const READ_CHUNK_BYTES = 512 * 1024;

/** Returns the response to a conditional or range request, or null if the file is missing. */
async function openFile(request, filePath) {
  const response = await send(
    request.raw,
    encodeURIComponent(path.basename(filePath)),
    {
      root: path.dirname(filePath),
      cacheControl: false,
      contentType: false,
      highWaterMark: READ_CHUNK_BYTES,
    },
  );
  switch (response.statusCode) {
    case 404:
      return null;
    case 412:
      throw new ApiError('CONFLICT', 'The precondition header does not match');
    case 416:
      throw new ApiError('RANGE_NOT_SATISFIABLE', 'Range is outside the file', {
        headers: { 'content-range': response.headers['Content-Range'] },
      });
    default:
      if (response.type === 'error') {
        throw response.metadata.error;
      }
      return response;
  }
}

function sendFile(reply, { statusCode, headers, stream }, mimeType) {
  return reply
    .code(statusCode)
    .headers({ ...headers, 'cache-control': CACHE_CONTROL })
    .type(mimeType)
    .send(statusCode === 304 ? undefined : stream);
}

async function sendImageRendition(context, request, reply, photo, variant) {
  const filePath = getRenditionPath(context.config, photo, variant);
  let file = await openFile(request, filePath);
  if (!file) {
    const photoFile = await getPhotoFile(context.db, photo.id);
    await createRendition(context, photoFile, variant);
    file = await openFile(request, filePath);
  }
  if (!file) {
    throw new ApiError('NOT_FOUND', `Photo ${photo.id} has been deleted`);
  }
  return sendFile(reply, file, IMAGE_TYPES_BY_VARIANT[variant]);
}

// A grid requests hundreds of these, and one read is twice as fast as a stream.
async function sendThumbnail(context, request, reply, photo) {
  const headers = { etag: `"${photo.id}"`, 'cache-control': CACHE_CONTROL };
  if (request.headers['if-none-match']?.includes(headers.etag)) {
    return reply.code(304).headers(headers).send();
  }
  const filePath = getRenditionPath(context.config, photo, 'thumbnail');
  const content = await readFileAsync(filePath).catch(ignoreMissingFile);
  if (!content || request.headers.range) {
    return sendImageRendition(context, request, reply, photo, 'thumbnail');
  }
  // A returned reply would be awaited, which adds listeners to the response.
  reply.headers(headers).type(IMAGE_TYPES_BY_VARIANT.thumbnail);
  return content;
}

async function sendDisplay(context, request, reply, photo) {
  if (photo.kind === 'image') {
    return sendImageRendition(context, request, reply, photo, 'display');
  }
  const filePath = getRenditionPath(context.config, photo, 'display');
  const file = await openFile(request, filePath);
  if (!file) {
    throw await requestDisplayVideo(context, photo);
  }
  return sendFile(reply, file, 'video/mp4');
}

async function sendOriginal({ config, db }, request, reply, { id }) {
  const photo = await getPhotoFile(db, id);
  const file = await openFile(request, getOriginalPath(config, photo));
  if (!file) {
    throw createMissingOriginalError(photo);
  }
  reply.header('content-disposition', contentDisposition(photo.fileName));
  return sendFile(reply, file, photo.mimeType);
}

const SENDERS_BY_VARIANT = {
  thumbnail: sendThumbnail,
  display: sendDisplay,
  original: sendOriginal,
};

/**
 * Sends the 'thumbnail', 'display' or 'original' `variant` of a photo that the
 * caller has authorized. `photo` is `{ id, kind }`. The route's handler must
 * return the result.
 */
export function sendRendition(context, request, reply, photo, variant) {
  return SENDERS_BY_VARIANT[variant](context, request, reply, photo);
}

import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const CONTENT_TYPES_BY_EXTENSION = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

async function loadAsset(source) {
  const content = await (typeof source === 'function'
    ? source()
    : readFile(source));
  return {
    content,
    gzipContent: await promisify(gzip)(content),
    etag: `W/"${createHash('sha256').update(content).digest('base64url')}"`,
  };
}

function sendAsset(request, reply, { content, gzipContent, etag }) {
  reply.headers({
    'cache-control': 'public, max-age=600',
    etag,
    vary: 'accept-encoding',
    'x-content-type-options': 'nosniff',
  });
  if (request.headers['if-none-match'] === etag) {
    return reply.code(304).send();
  }

  reply.type(CONTENT_TYPES_BY_EXTENSION[extname(request.params.fileName)]);
  return request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(gzipContent)
    : reply.send(content);
}

/**
 * Serves `/assets/<groupName>/<fileName>`. Each source is a file's path or URL,
 * or an async function that returns the content, and is read on first request.
 */
export function registerAssets(app, groupName, sourcesByFileName) {
  const assetsByFileName = new Map();

  app.get(`/assets/${groupName}/:fileName`, async (request, reply) => {
    const { fileName } = request.params;
    if (!Object.hasOwn(sourcesByFileName, fileName)) {
      return reply.callNotFound();
    }
    if (!assetsByFileName.has(fileName)) {
      assetsByFileName.set(
        fileName,
        await loadAsset(sourcesByFileName[fileName]),
      );
    }
    return sendAsset(request, reply, assetsByFileName.get(fileName));
  });
}

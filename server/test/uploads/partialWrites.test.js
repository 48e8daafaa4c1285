import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { after, it } from 'node:test';
import { getUploadPath } from '../../src/media/storage.js';
import { createTestServer } from '../support/testServer.js';
import { createUpload, sendChunk } from '../support/uploadClient.js';

const server = await createTestServer();
after(() => server.close());
const { app, context, owner } = server;

/** Makes each write store only a part of its bytes, as a nearly full disk does. */
function mockPartialWrites(mock) {
  const { write, writev } = fs;
  mock.method(fs, 'write', (descriptor, buffer, offset, length, ...rest) =>
    write(descriptor, buffer, offset, Math.ceil(length / 2), ...rest),
  );
  mock.method(fs, 'writev', (descriptor, buffers, position, callback) =>
    writev(descriptor, [buffers[0]], position, (error, bytesWritten) =>
      callback(error, bytesWritten, buffers),
    ),
  );
}

it('stores a chunk intact after partial writes', async t => {
  const buffers = Array.from({ length: 8 }, () => randomBytes(32_768));
  const content = Buffer.concat(buffers);
  const uploadPath = await createUpload(app, owner.headers, {
    sizeBytes: content.length,
    fileName: 'photo.jpg',
  });
  mockPartialWrites(t.mock);

  const chunk = Readable.from(buffers);
  await sendChunk(app, owner.headers, { uploadPath, offset: 0, chunk });

  const filePath = getUploadPath(context.config, path.basename(uploadPath));
  assert.ok(fs.readFileSync(filePath).equals(content));
});

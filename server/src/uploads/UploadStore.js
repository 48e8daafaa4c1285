import { FileStore } from '@tus/file-store';
import { Upload } from '@tus/server';
import fs from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { getUploadDirectory, getUploadPath } from '../media/storage.js';
import { deleteUpload, findUpload, insertUpload } from './queries.js';

// With FileStore's 16 KiB, each read from the socket would wait for a write.
const WRITE_BUFFER_BYTES = 1024 * 1024;

function createConfigStore(db) {
  return {
    async get(id) {
      const upload = await findUpload(db, id);
      return upload && { size: upload.sizeBytes };
    },
    set(id, { size, metadata }) {
      return insertUpload(db, { ...metadata, id, sizeBytes: size });
    },
  };
}

/** Keeps an upload's bytes in DATA_DIR and its description in PostgreSQL. */
export class UploadStore extends FileStore {
  extensions = ['creation', 'termination'];
  #context;

  constructor(context) {
    super({
      directory: getUploadDirectory(context.config),
      configstore: createConfigStore(context.db),
    });
    this.#context = context;
  }

  // Completion deletes the file, but a client that lost the response asks for
  // the offset again.
  async getUpload(id) {
    const upload = await findUpload(this.#context.db, id);
    return upload?.photoId
      ? new Upload({ id, size: upload.sizeBytes, offset: upload.sizeBytes })
      : super.getUpload(id);
  }

  async write(chunks, id, offset) {
    const file = fs.createWriteStream(getUploadPath(this.#context.config, id), {
      // After a partial writev, as on a full disk, Node 20 writes the remainder
      // at the wrong position, which leaves zeros in the file.
      fs: { ...fs, writev: undefined },
      flags: 'r+',
      start: offset,
      highWaterMark: WRITE_BUFFER_BYTES,
    });
    await pipeline(chunks, file);
    return offset + file.bytesWritten;
  }

  async remove(id) {
    await deleteUpload(this.#context.db, id);
    await rm(getUploadPath(this.#context.config, id), { force: true });
  }
}

import { when } from 'mobx';
import { startUploadRunner } from '@/services/uploads/uploadRunner';
import { addCleanup } from './cleanup';
import { createTestContext } from './context';
import { createDeferred } from './deferred';

export const ALBUM_ID = '00000000-0000-7000-8000-0000000000c3';
export const CHUNK_BYTES = 1024 * 1024;

/** Runs the upload queue of a test context, without a React tree. */
export async function startTestQueue(options) {
  const context = await createTestContext(options);
  const queue = context.stores.uploadQueue;
  addCleanup(startUploadRunner(context));

  function addFiles(...files) {
    queue.addFiles({ albumId: ALBUM_ID, files });
    return queue.items.slice(-files.length);
  }

  const waitUntilDrained = () => when(() => queue.pendingCount === 0);

  /** Resolves with the items of `files` once none is pending. */
  async function uploadFiles(...files) {
    const items = addFiles(...files);
    await waitUntilDrained();
    return items;
  }

  return {
    ...context,
    addFiles,
    queue,
    uploadFiles,
    waitUntilDrained,
  };
}

/** Leaves call `heldCallNumber` of `route` unanswered; resolves on its arrival. */
export function holdRequest(server, route, heldCallNumber) {
  const arrival = createDeferred();
  server.interceptRoute(route, (request, callNumber) => {
    if (callNumber === heldCallNumber) {
      arrival.resolve();
      return createDeferred().promise;
    }
  });
  return arrival.promise;
}

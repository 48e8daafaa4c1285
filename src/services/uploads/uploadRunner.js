import { reaction } from 'mobx';
import { isPermanentError } from '@/store';
import { invalidateAlbumSummaries } from '../albumCache';
import { isServerUnavailable } from '../http';
import { addUploadedPhotoToCache } from '../photoCache';
import { deleteServerUploads } from './cancelUploads';
import { ChunkSizer } from './ChunkSizer';
import { sendItem } from './sendItem';

const MAX_CONCURRENT_UPLOADS = 2;
// An outage costs one attempt, however long it lasts. More mean that the server
// answers the connectivity probe but not this upload.
const MAX_UNANSWERED_ATTEMPTS = 5;

/** Sends the queued items while online. Returns the function that stops it. */
export function startUploadRunner(context) {
  const { api, queryClient, stores } = context;
  const { connectivity, session, uploadQueue } = stores;
  const chunkSizer = new ChunkSizer();
  const abortControllersByItem = new Map();
  const unansweredCountsByItem = new WeakMap();

  async function finishItem(item, photo, signal) {
    // Deleted first: after a crash here, the server still returns the photo.
    await uploadQueue.deleteTemporaryCopy(item);
    signal.throwIfAborted();
    const { albumId } = item;
    const { thumbUrl, thumbHash, albumIds } = photo;
    addUploadedPhotoToCache(queryClient, { albumId, photo });
    settleItem(item, {
      state: 'done',
      photo: { thumbUrl, thumbHash, isInAlbum: albumIds.includes(albumId) },
    });
  }

  function postponeItem(item, hasAdvanced) {
    const previousCount = hasAdvanced ? 0 : unansweredCountsByItem.get(item);
    const unansweredCount = (previousCount ?? 0) + 1;
    unansweredCountsByItem.set(item, unansweredCount);
    connectivity.setServerReachable(false);
    if (unansweredCount < MAX_UNANSWERED_ATTEMPTS) {
      settleItem(item, { state: 'queued' });
    } else {
      failItem(item, 'UPLOAD_INCOMPLETE');
    }
  }

  function failItem(item, errorCode) {
    unansweredCountsByItem.delete(item);
    settleItem(item, { state: 'failed', errorCode });
    if (isPermanentError(errorCode)) {
      uploadQueue.deleteTemporaryCopy(item);
      deleteServerUploads(api, [item]);
    }
  }

  function settleItem(item, changes) {
    abortControllersByItem.delete(item);
    uploadQueue.updateItem(item, changes);
  }

  async function runItem(item) {
    const abortController = new AbortController();
    const { signal } = abortController;
    const initialBytes = item.sentBytes;
    abortControllersByItem.set(item, abortController);
    uploadQueue.updateItem(item, { state: 'uploading' });
    try {
      const photo = await sendItem(context, item, { chunkSizer, signal });
      await finishItem(item, photo, signal);
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (isServerUnavailable(error)) {
        postponeItem(item, item.sentBytes > initialBytes);
      } else {
        failItem(item, error.code ?? 'UNKNOWN');
      }
    }
  }

  function abortItem(item) {
    abortControllersByItem.get(item).abort();
    abortControllersByItem.delete(item);
  }

  function pauseItems() {
    for (const item of [...abortControllersByItem.keys()]) {
      abortItem(item);
      uploadQueue.updateItem(item, { state: 'queued' });
    }
  }

  function scheduleItems({ queued, uploading, canContinue, canStart }) {
    for (const item of [...abortControllersByItem.keys()]) {
      if (!uploading.includes(item)) {
        abortItem(item);
      }
    }
    if (!canContinue) {
      pauseItems();
    } else if (canStart) {
      const freeSlotCount = MAX_CONCURRENT_UPLOADS - uploading.length;
      queued.slice(0, freeSlotCount).forEach(runItem);
    }
  }

  const disposeScheduler = reaction(
    () => ({
      ...uploadQueue.itemsByState,
      canContinue: session.isSignedIn && connectivity.isNetworkConnected,
      // Another request's timeout does not stop an upload that is advancing.
      canStart: connectivity.isServerReachable,
    }),
    scheduleItems,
    { fireImmediately: true },
  );
  const disposeAlbumReload = reaction(
    () => uploadQueue.pendingCount === 0,
    isDrained => isDrained && invalidateAlbumSummaries(queryClient),
  );
  const stopKeepingAwake = keepAwakeWhileSending(context);
  uploadQueue.deleteOrphanedCopies();

  return () => {
    disposeScheduler();
    disposeAlbumReload();
    stopKeepingAwake();
    pauseItems();
  };
}

// An unreachable server does not release the lock: the screen would turn off
// during its restart, and the system would suspend the queue.
function keepAwakeWhileSending({ acquireKeepAwake, stores }) {
  const { connectivity, uploadQueue } = stores;
  let releaseKeepAwake;

  function setKeptAwake(isKeptAwake) {
    releaseKeepAwake?.();
    releaseKeepAwake = isKeptAwake ? acquireKeepAwake() : undefined;
  }

  const disposeReaction = reaction(
    () => uploadQueue.pendingCount > 0 && connectivity.isNetworkConnected,
    setKeptAwake,
    { fireImmediately: true },
  );
  return () => {
    disposeReaction();
    setKeptAwake(false);
  };
}

import { useAppContext } from '@/store';
import { runBatch } from '../batch';
import { createTusClient } from './tusClient';

/** Frees the partial files of `items`. The server expires any that it misses. */
export async function deleteServerUploads(api, items) {
  const uploadIds = items.map(item => item.uploadId).filter(Boolean);
  await runBatch(uploadIds, createTusClient(api).deleteUpload);
}

/** Returns a function that removes `items` from the queue and the server. */
export function useCancelUploads() {
  const { api, stores } = useAppContext();
  return async function cancelUploads(items) {
    await stores.uploadQueue.removeItems(items);
    await deleteServerUploads(api, items);
  };
}

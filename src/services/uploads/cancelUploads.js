import { useAppContext } from '@/store';

/** Frees the partial files of `items`. The server expires any that it misses. */
export async function deleteServerUploads(api, items) {
  for (const { uploadId } of items.filter(item => item.uploadId)) {
    try {
      await api.deleteResource(`/uploads/${uploadId}`);
    } catch {
      return;
    }
  }
}

/** Returns a function that removes `items` from the queue and the server. */
export function useCancelUploads() {
  const { api, stores } = useAppContext();
  return async function cancelUploads(items) {
    await stores.uploadQueue.removeItems(items);
    await deleteServerUploads(api, items);
  };
}

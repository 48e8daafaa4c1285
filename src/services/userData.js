import { useMutation, useQuery } from '@tanstack/react-query';
import { useAppContext } from '@/store';
import { queryKeys } from './queryKeys';
import { clearQueryCache } from './queryPersistence';

const OWNER_KEY = 'userDataOwner';

/** Deletes everything that the phone holds about the last user's library. */
export async function clearUserData(context) {
  const { platform, stores } = context;
  clearQueryCache(context);
  stores.newPhotos.clear();
  await Promise.all([
    stores.uploadQueue.clear(),
    platform.notifications.clearAll(),
    platform.imageCache.clear(),
    platform.fileSystem.clearTemporaryFiles(),
  ]);
  // Removed last, so that the next sign-in repeats an interrupted clearing.
  platform.keyValueStorage.remove(OWNER_KEY);
}

/** An expired session leaves its data, which only the same user may keep. */
export async function assignUserData(context, userId) {
  const { keyValueStorage } = context.platform;
  const owner = `${context.stores.session.server.baseUrl} ${userId}`;
  const previousOwner = keyValueStorage.getString(OWNER_KEY);
  if (previousOwner !== undefined && previousOwner !== owner) {
    await clearUserData(context);
  }
  keyValueStorage.setString(OWNER_KEY, owner);
}

/** The size in bytes of the cached images and map tiles. */
export function useCacheSizeQuery() {
  const { platform } = useAppContext();
  return useQuery({
    queryKey: queryKeys.cacheSize,
    queryFn: () => platform.imageCache.getSizeBytes(),
  });
}

/** Clears cached images, and the lists that no mounted screen shows. */
export function useClearCacheMutation() {
  const { platform, queryClient } = useAppContext();
  return useMutation({
    mutationFn: async () => {
      queryClient.removeQueries({ type: 'inactive' });
      await platform.imageCache.clear();
    },
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.cacheSize }),
  });
}

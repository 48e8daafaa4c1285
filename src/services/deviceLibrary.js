import { runBatch, summarizeOutcomes } from './batch';
import { downloadPhoto } from './photoDownload';

/**
 * Downloads `photos` into the device's photo library: their originals, or with
 * `isRendition` their display renditions. Resolves with `{ succeeded, failed }`,
 * which omit the photos that `signal` aborted.
 */
export async function saveToDeviceLibrary(
  { api, platform },
  { photos, isRendition, onProgress, signal },
) {
  const fractionsById = new Map();
  let completedFraction = 0;

  function reportProgress(photo, fraction) {
    completedFraction += fraction - (fractionsById.get(photo.id) ?? 0);
    fractionsById.set(photo.id, fraction);
    onProgress(completedFraction / photos.length);
  }

  async function savePhoto(photo) {
    signal.throwIfAborted();
    const { path } = await downloadPhoto(api, photo, {
      isRendition,
      onProgress: fraction => reportProgress(photo, fraction),
      signal,
    });
    try {
      await platform.photoLibrary.saveFile({ path, kind: photo.kind });
    } finally {
      await platform.fileSystem.deleteDownload(path);
      reportProgress(photo, 1);
    }
  }

  const outcomes = await runBatch(photos, savePhoto);
  return summarizeOutcomes(
    outcomes.filter(({ error }) => error?.name !== 'AbortError'),
  );
}

import { clear, createStore, get, set, values } from 'idb-keyval';
import { fetchBlob } from '../fetchBlob';
import { isLocalUri } from '../localFiles';

const store = createStore('homeroll-images', 'images');

/** Reads an image through a cache keyed by `uri` alone, as FastImage does. */
export async function loadImageBlob(source) {
  const cachedBlob = await get(source.uri, store);
  if (cachedBlob) {
    return cachedBlob;
  }
  const blob = await fetchBlob(source);
  if (!isLocalUri(source.uri)) {
    await set(source.uri, blob, store);
  }
  return blob;
}

export const imageCache = {
  async preload(sources) {
    await Promise.allSettled(sources.map(loadImageBlob));
  },

  async getSizeBytes() {
    const blobs = await values(store);
    return blobs.reduce((sizeBytes, blob) => sizeBytes + blob.size, 0);
  },

  clear: () => clear(store),
};

import { makeAutoObservable } from 'mobx';
import { readJson, writeJson } from '@/utils/json';

const STORAGE_KEY = 'newPhotos';

/**
 * The event cursor and each album's count of unseen photos. They are saved as
 * one value, so an interrupted poll cannot count an event twice.
 */
export class NewPhotosStore {
  cursor = undefined;
  countsByAlbumId = new Map();

  constructor({ keyValueStorage }) {
    this.keyValueStorage = keyValueStorage;
    const saved = readJson(keyValueStorage, STORAGE_KEY);
    this.cursor = saved?.cursor;
    this.countsByAlbumId = new Map(saved?.counts);
    makeAutoObservable(this, { keyValueStorage: false });
  }

  getCount(albumId) {
    return this.countsByAlbumId.get(albumId) ?? 0;
  }

  addEvents(events, cursor) {
    for (const { albumId, photoCount } of events) {
      this.countsByAlbumId.set(albumId, this.getCount(albumId) + photoCount);
    }
    this.cursor = cursor;
    this.save();
  }

  clearCount(albumId) {
    if (this.countsByAlbumId.delete(albumId)) {
      this.save();
    }
  }

  resetCursor() {
    this.cursor = undefined;
    this.save();
  }

  clear() {
    this.cursor = undefined;
    this.countsByAlbumId.clear();
    this.keyValueStorage.remove(STORAGE_KEY);
  }

  save() {
    writeJson(this.keyValueStorage, STORAGE_KEY, {
      cursor: this.cursor,
      counts: Array.from(this.countsByAlbumId),
    });
  }
}

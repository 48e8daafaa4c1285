import { makeAutoObservable, observableRef } from 'mobx';
import { readJson, writeJson } from '@/utils/json';
import { getSizeErrorCode, UploadItem } from './UploadItem';

// One key an item, so that saving an offset does not rewrite the whole queue.
const KEY_PREFIX = 'upload:';

function sumProgress(items) {
  return items.reduce((total, item) => total + item.progress, 0);
}

function groupItemsByState(items) {
  const itemsByState = { uploading: [], failed: [], queued: [], done: [] };
  for (const item of items) {
    itemsByState[item.state].push(item);
  }
  return itemsByState;
}

/** Returns a copy of `itemsByState` with `item` under `state`, in `id` order. */
function moveItem(itemsByState, item, state) {
  const targetItems = itemsByState[state];
  return {
    ...itemsByState,
    [item.state]: itemsByState[item.state].filter(other => other !== item),
    [state]: [
      ...targetItems.filter(({ id }) => id < item.id),
      item,
      ...targetItems.filter(({ id }) => id > item.id),
    ],
  };
}

/** The persistent upload queue. `startUploadRunner` sends its items. */
export class UploadQueueStore {
  /** In order of addition. */
  items = [];
  // Not computed: that would track the state of thousands of items again after
  // each change.
  itemsByState = groupItemsByState([]);

  constructor(platform) {
    this.platform = platform;
    makeAutoObservable(this, {
      platform: false,
      items: observableRef,
      itemsByState: observableRef,
    });
    this.restoreItems();
  }

  get pendingCount() {
    const { queued, uploading } = this.itemsByState;
    return queued.length + uploading.length;
  }

  get unfinishedCount() {
    return this.pendingCount + this.itemsByState.failed.length;
  }

  // Computed apart from `progress`, so that a progress event reads only the
  // uploading items. A queued item without `uploadId` has never started.
  get inactiveProgressSum() {
    const { queued, done } = this.itemsByState;
    return sumProgress(queued.filter(item => item.uploadId)) + done.length;
  }

  /** The mean progress of all items; a failed item counts as 0. */
  get progress() {
    const progressSum =
      this.inactiveProgressSum + sumProgress(this.itemsByState.uploading);
    return progressSum / Math.max(this.items.length, 1);
  }

  addFiles({ albumId, files, isLocationWithheld = false }) {
    this.removeFinishedBatch();
    const firstId = (this.items.at(-1)?.id ?? 0) + 1;
    const addedItems = files.map(
      (file, index) =>
        new UploadItem({
          id: firstId + index,
          albumId,
          file,
          isLocationWithheld,
        }),
    );
    this.setItems([...this.items, ...addedItems]);

    for (const item of addedItems) {
      const errorCode = getSizeErrorCode(item.file.sizeBytes);
      if (errorCode) {
        this.updateItem(item, { state: 'failed', errorCode });
        this.deleteTemporaryCopy(item);
      } else {
        this.saveItem(item);
      }
    }
  }

  updateItem(item, changes) {
    if (changes.state && changes.state !== item.state) {
      this.itemsByState = moveItem(this.itemsByState, item, changes.state);
    }
    Object.assign(item, changes);
    this.saveItem(item);
  }

  retryItems(items) {
    for (const item of items) {
      Object.assign(item, { state: 'queued', errorCode: null });
      this.saveItem(item);
    }
    this.setItems(this.items);
  }

  async removeItems(items) {
    const removedItems = new Set(items);
    this.setItems(this.items.filter(item => !removedItems.has(item)));
    for (const item of items) {
      this.platform.keyValueStorage.remove(KEY_PREFIX + item.id);
    }
    await Promise.all(
      items
        .filter(item => item.state !== 'done')
        .map(item => this.deleteTemporaryCopy(item)),
    );
  }

  clear() {
    return this.removeItems(this.items);
  }

  /** Never rejects: a copy that is left behind does not fail its upload. */
  async deleteTemporaryCopy({ file }) {
    if (file.isTemporaryCopy) {
      await Promise.allSettled([this.platform.fileSystem.deleteFile(file.uri)]);
    }
  }

  /** A crash between the picker and `addFiles` leaves copies without an item. */
  async deleteOrphanedCopies() {
    const keptUris = this.items.map(item => item.file.uri);
    await Promise.allSettled([
      this.platform.fileSystem.deleteCopiesExcept(keptUris),
    ]);
  }

  removeFinishedBatch() {
    if (this.pendingCount === 0) {
      this.removeItems(this.itemsByState.done);
    }
  }

  setItems(items) {
    this.items = items;
    this.itemsByState = groupItemsByState(items);
  }

  saveItem(item) {
    writeJson(this.platform.keyValueStorage, KEY_PREFIX + item.id, {
      ...item,
      state: item.state === 'uploading' ? 'queued' : item.state,
    });
  }

  restoreItems() {
    const { keyValueStorage } = this.platform;
    const items = keyValueStorage
      .getAllKeys()
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => new UploadItem(readJson(keyValueStorage, key)))
      .sort((first, second) => first.id - second.id);
    this.setItems(items);
    this.removeFinishedBatch();
  }
}

import { makeAutoObservable, observable } from 'mobx';

/** The selection mode of one photo grid. */
export class SelectionStore {
  isActive = false;
  // A map, not a set: MobX tracks `has` for each key of a map, so a toggle
  // notifies the observers of that photo id only.
  selectedIds = observable.map();

  constructor() {
    makeAutoObservable(this, { selectedIds: false }, { autoBind: true });
  }

  isSelected(photoId) {
    return this.selectedIds.has(photoId);
  }

  filterSelected(photos) {
    const selectedIds = new Set(this.selectedIds.keys());
    return photos.filter(photo => selectedIds.has(photo.id));
  }

  startSelection() {
    this.isActive = true;
  }

  /** Deselecting the last photo ends selection mode. */
  togglePhoto(photoId) {
    if (!this.selectedIds.delete(photoId)) {
      this.selectedIds.set(photoId, true);
    }
    this.isActive = this.selectedIds.size > 0;
  }

  replaceSelection(photos) {
    this.isActive = true;
    this.selectedIds.replace(photos.map(photo => [photo.id, true]));
  }

  endSelection() {
    this.selectedIds.clear();
    this.isActive = false;
  }
}

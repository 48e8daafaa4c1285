import { foldText } from '@homeroll/common/searchText';

// A draft is a Map from a name to true (add to every photo) or false (remove
// from every photo). A name that it omits stays as it is.

/** Returns a Map from each name in `photos` to the number of its photos. */
export function countPeople(photos) {
  const photoCounts = new Map();
  for (const name of photos.flatMap(photo => photo.people)) {
    photoCounts.set(name, (photoCounts.get(name) ?? 0) + 1);
  }
  return photoCounts;
}

/** Returns the spelling in `names` of `name`, ignoring case and accents. */
export function findKnownName(names, name) {
  return (
    names.find(knownName => knownName === name) ??
    names.find(knownName => foldText(knownName) === foldText(name))
  );
}

/** Returns the body of PATCH /photos/:id that applies `draft` to `photo`. */
export function getPeopleChanges(photo, draft) {
  const names = Array.from(draft.keys());
  return {
    addPeople: names.filter(
      name => draft.get(name) && !photo.people.includes(name),
    ),
    removePeople: names.filter(
      name => !draft.get(name) && photo.people.includes(name),
    ),
  };
}

export function filterChangedPhotos(photos, draft) {
  return photos.filter(photo => {
    const { addPeople, removePeople } = getPeopleChanges(photo, draft);
    return addPeople.length + removePeople.length > 0;
  });
}

function getNameKey(name) {
  return name.toLowerCase();
}

/** Keeps the first spelling of names that differ only in case. */
export function deduplicatePeople(people) {
  const keys = people.map(getNameKey);
  return people.filter((_, index) => keys.indexOf(keys[index]) === index);
}

export function applyPeopleChanges(currentPeople, changes) {
  const { people = currentPeople, addPeople = [], removePeople = [] } = changes;
  const removedKeys = new Set(removePeople.map(getNameKey));
  return deduplicatePeople([
    ...people.filter(name => !removedKeys.has(getNameKey(name))),
    ...addPeople,
  ]);
}

export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Flattens a tree of translations into `[dottedKey, text]` entries. */
export function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

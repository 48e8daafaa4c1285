/** Returns undefined when `text` is missing or is not valid JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function readJson(keyValueStorage, key) {
  return parseJson(keyValueStorage.getString(key));
}

export function writeJson(keyValueStorage, key, value) {
  keyValueStorage.setString(key, JSON.stringify(value));
}

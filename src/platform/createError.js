/** `properties` holds what callers branch on: `code`, `name` or `status`. */
export function createError(message, properties) {
  return Object.assign(new Error(message), properties);
}

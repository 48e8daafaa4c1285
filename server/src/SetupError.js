/** A fault that the operator must fix. `message` is one line that says how. */
export class SetupError extends Error {
  name = 'SetupError';
}

const listeners = new Set();

export const backButton = {
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Calls the newest listener first, until one handles the press. */
export function pressBackButton() {
  return [...listeners].reverse().some(listener => listener());
}

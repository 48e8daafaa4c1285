/** What the app has handed to the simulated operating system. */
export const deviceState = {
  clipboardText: null,
  isKeptAwake: false,
  notifications: [],
  openSettingsCount: 0,
  savedFiles: [],
  sharedItems: [],
};

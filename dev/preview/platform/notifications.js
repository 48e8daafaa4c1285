import { deviceState } from '../deviceState';

const pressListeners = new Set();

export function pressNotification(albumId) {
  pressListeners.forEach(listener => listener(albumId));
}

export const notifications = {
  async show(notification) {
    // The system replaces a visible notification that has the same id.
    deviceState.notifications = [
      ...deviceState.notifications.filter(({ id }) => id !== notification.id),
      notification,
    ];
  },

  async clearAll() {
    deviceState.notifications = [];
  },

  subscribeToPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },

  getInitialAlbumId: async () => null,
};

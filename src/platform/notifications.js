import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL_ID = 'new-photos';

const pressListeners = new Set();
// Under iOS's scene life cycle, getInitialNotification is always null. The press
// that launched the app arrives as an event, possibly before any listener.
let unhandledAlbumId = null;

// On Android, Notifee parses a title and a body as HTML.
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function handleEvent({ type, detail }) {
  const albumId = detail.notification?.data?.albumId;
  if (type === EventType.PRESS && albumId) {
    unhandledAlbumId = pressListeners.size === 0 ? albumId : null;
    pressListeners.forEach(listener => listener(albumId));
  }
}

/** Call once from the entry file: Android delivers events without a screen. */
export function registerNotificationHandlers() {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

export const notifications = {
  async show({ id, title, body, albumId, channelName }) {
    // Creating an existing channel renames it, so it follows the language.
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
    await notifee.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: { albumId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // Without pressAction, a press does not open the app.
        pressAction: { id: 'default' },
      },
    });
  },

  clearAll: () => notifee.cancelAllNotifications(),

  subscribeToPress(listener) {
    pressListeners.add(listener);
    return () => {
      pressListeners.delete(listener);
    };
  },

  async getInitialAlbumId() {
    const initialPress = await notifee.getInitialNotification();
    const albumId =
      initialPress?.notification.data?.albumId ?? unhandledAlbumId;
    unhandledAlbumId = null;
    return albumId;
  },
};

import { invalidateAlbumContents } from './albumCache';

/** Counts and announces the photos added since the cursor. Never rejects. */
export async function pollEvents(context) {
  const { notificationSettings } = context.stores;
  try {
    await notificationSettings.checkPermission();
    const { events, cursor } = await consumeEvents(context);
    const albumIds = events.map(event => event.albumId);
    if (albumIds.length > 0) {
      invalidateAlbumContents(context.queryClient, albumIds);
    }
    if (notificationSettings.isEnabled) {
      await Promise.all(
        events.map(event => showNotification(context, event, cursor)),
      );
    }
  } catch {
    // A failed request leaves the cursor, so the next poll reads its events.
  }
}

async function consumeEvents({ api, stores: { newPhotos } }) {
  const { events, cursor } = await api.request('GET', '/events', {
    searchParams: { cursor: newPhotos.cursor },
  });
  newPhotos.addEvents(events, cursor);
  return { events, cursor };
}

function showNotification({ i18n, platform, stores }, event, cursor) {
  return platform.notifications.show({
    // Reusing an id would replace an unread notification and lose its count.
    id: `${event.albumId}:${cursor}`,
    albumId: event.albumId,
    title: stores.session.server.siteName,
    body: i18n.t('notifications:newPhotos', {
      count: event.photoCount,
      albumTitle: event.albumTitle,
    }),
    channelName: i18n.t('notifications:channelName'),
  });
}

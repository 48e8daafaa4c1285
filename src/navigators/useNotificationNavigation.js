import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppContext } from '@/store';

/** Opens the album of a pressed notification, including the launching one. */
export function useNotificationNavigation(navigationRef) {
  const { platform, stores } = useAppContext();

  useEffect(() => {
    function openAlbum(albumId) {
      if (!albumId || !stores.session.isSignedIn) {
        return;
      }
      const route = navigationRef.getCurrentRoute();
      if (route?.name !== 'Album' || route.params.albumId !== albumId) {
        navigationRef.dispatch(StackActions.push('Album', { albumId }));
      }
    }

    platform.notifications.getInitialAlbumId().then(openAlbum);
    return platform.notifications.subscribeToPress(openAlbum);
  }, [navigationRef, platform, stores]);
}

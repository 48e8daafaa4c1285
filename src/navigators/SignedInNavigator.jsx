import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { AddPhotosScreen } from '@/screens/AddPhotos/AddPhotos';
import { AlbumScreen } from '@/screens/Album/Album';
import { AlbumFormScreen } from '@/screens/AlbumForm/AlbumForm';
import { ChangePasswordScreen } from '@/screens/ChangePassword/ChangePassword';
import { DevicePhotosScreen } from '@/screens/DevicePhotos/DevicePhotos';
import { JourneyScreen } from '@/screens/Journey/Journey';
import { PhotosInNoAlbumScreen } from '@/screens/PhotosInNoAlbum/PhotosInNoAlbum';
import { ServerInfoScreen } from '@/screens/ServerInfo/ServerInfo';
import { ShareAlbumScreen } from '@/screens/ShareAlbum/ShareAlbum';
import { SlideshowScreen } from '@/screens/Slideshow/Slideshow';
import { ViewerScreen } from '@/screens/Viewer/Viewer';
import { useIsOffline, useStores } from '@/store';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

// Swiping back would compete with paging and panning. The previous screen stays
// visible below, for a viewer that fades out as it is dragged away.
const FULL_SCREEN_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  gestureEnabled: false,
};

export function SignedInNavigator() {
  const { t } = useTranslation('common');
  const { newPhotos } = useStores();

  // Announced here, once, because each stacked screen has its own banner.
  useAnnouncement(useIsOffline() && t('offline.title'));

  // Photos that arrive while the album is open have been seen when it closes.
  function createAlbumListeners({ route }) {
    const clearNewCount = () => newPhotos.clearCount(route.params.albumId);
    return { focus: clearNewCount, beforeRemove: clearNewCount };
  }

  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Album"
        component={AlbumScreen}
        listeners={createAlbumListeners}
      />
      <Stack.Screen name="AlbumForm" component={AlbumFormScreen} />
      <Stack.Screen name="Journey" component={JourneyScreen} />
      <Stack.Screen name="AddPhotos" component={AddPhotosScreen} />
      <Stack.Screen name="DevicePhotos" component={DevicePhotosScreen} />
      <Stack.Screen name="ShareAlbum" component={ShareAlbumScreen} />
      <Stack.Screen name="ServerInfo" component={ServerInfoScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="PhotosInNoAlbum" component={PhotosInNoAlbumScreen} />
      <Stack.Group screenOptions={FULL_SCREEN_OPTIONS}>
        <Stack.Screen name="Viewer" component={ViewerScreen} />
        <Stack.Screen name="Slideshow" component={SlideshowScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useAppContext } from '@/store';
import { useErrorToast } from '../OverlayProvider/OverlayProvider';

/**
 * `addPhotos` lets the user choose files for `albumId`, then opens the queue.
 * Android's system picker removes locations, so it is only the fallback there.
 */
export function useAddPhotos(albumId) {
  const { platform, stores } = useAppContext();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();

  async function requestLibraryAccess() {
    const { permissions } = platform;
    const isReadable = status => status === 'granted' || status === 'limited';
    // With limited access, every request opens the system's selection again.
    return (
      isReadable(await permissions.check('readPhotos')) ||
      isReadable(await permissions.request('readPhotos'))
    );
  }

  async function chooseFiles() {
    if (platform.picker.hasLibraryGrid && (await requestLibraryAccess())) {
      navigation.navigate('DevicePhotos', { albumId });
      return;
    }
    const { files, isLocationWithheld } = await platform.picker.pickMedia();
    if (files.length > 0) {
      stores.uploadQueue.addFiles({ albumId, files, isLocationWithheld });
      navigation.navigate('AddPhotos', { albumId });
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: chooseFiles,
    onError: showErrorToast,
  });
  return { addPhotos: () => mutate(), isPicking: isPending };
}

import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';

const {
  ACCESS_MEDIA_LOCATION,
  READ_EXTERNAL_STORAGE,
  READ_MEDIA_IMAGES,
  READ_MEDIA_VIDEO,
  READ_MEDIA_VISUAL_USER_SELECTED,
  WRITE_EXTERNAL_STORAGE,
} = PERMISSIONS.ANDROID;

const SCOPED_STORAGE_API_LEVEL = 29;
const MEDIA_PERMISSIONS_API_LEVEL = 33;

const fullAccessPermissions =
  Platform.Version >= MEDIA_PERMISSIONS_API_LEVEL
    ? [READ_MEDIA_IMAGES, READ_MEDIA_VIDEO]
    : [READ_EXTERNAL_STORAGE];

function combineReadStatuses(statuses) {
  const isGranted = permission => statuses[permission] === 'granted';
  // Without ACCESS_MEDIA_LOCATION, MediaStore silently removes the GPS tags, so
  // that counts as a refusal. It is 'unavailable' below API level 29.
  const isLocationReadable =
    isGranted(ACCESS_MEDIA_LOCATION) ||
    statuses[ACCESS_MEDIA_LOCATION] === 'unavailable';

  if (isLocationReadable && fullAccessPermissions.every(isGranted)) {
    return 'granted';
  }
  if (isLocationReadable && isGranted(READ_MEDIA_VISUAL_USER_SELECTED)) {
    return 'limited';
  }
  return Object.values(statuses).includes('blocked') ? 'blocked' : 'denied';
}

export const photoPermissions = {
  readPhotos: {
    systemPermissions: [
      ...fullAccessPermissions,
      READ_MEDIA_VISUAL_USER_SELECTED,
      ACCESS_MEDIA_LOCATION,
    ],
    combineStatuses: combineReadStatuses,
  },

  savePhotos:
    Platform.Version >= SCOPED_STORAGE_API_LEVEL
      ? { systemPermissions: [], combineStatuses: () => 'granted' }
      : {
          systemPermissions: [WRITE_EXTERNAL_STORAGE],
          combineStatuses: statuses => statuses[WRITE_EXTERNAL_STORAGE],
        },
};

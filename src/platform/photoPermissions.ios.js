import { PERMISSIONS } from 'react-native-permissions';

const { PHOTO_LIBRARY } = PERMISSIONS.IOS;

export const photoPermissions = {
  // The system picker runs outside the app and needs no permission.
  readPhotos: { systemPermissions: [], combineStatuses: () => 'granted' },

  // Add-only access is not enough: saveAsset reads the new asset back.
  savePhotos: {
    systemPermissions: [PHOTO_LIBRARY],
    combineStatuses: ({ [PHOTO_LIBRARY]: status }) =>
      status === 'unavailable' ? 'blocked' : status,
  },
};

import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';

import { photoLibrary } from './photoLibrary';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

function saveAvifOnAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return photoLibrary.saveFile({ path: '/a/b.avif', kind: 'image' });
}

afterEach(() => jest.restoreAllMocks());

test('refuses AVIF below Android API level 31', async () => {
  await expect(saveAvifOnAndroid(30)).rejects.toMatchObject({
    code: 'UNSUPPORTED_FORMAT',
  });
});

test('saves AVIF from Android API level 31', async () => {
  await saveAvifOnAndroid(31);
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///a/b.avif', {
    type: 'photo',
  });
});

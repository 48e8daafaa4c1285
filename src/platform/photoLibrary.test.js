import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';

import { photoLibrary } from './photoLibrary';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { getPhotos: jest.fn(), saveAsset: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

const node = {
  type: 'video/mp4',
  timestamp: 1_700_000_000,
  image: {
    uri: 'content://media/external/video/media/1',
    filename: 'beach.mp4',
    fileSize: 2048,
    playableDuration: 24,
  },
};

function listAssets(pageInfo) {
  CameraRoll.getPhotos.mockResolvedValueOnce({
    edges: [{ node }],
    page_info: pageInfo,
  });
  return photoLibrary.listAssets({ cursor: null, limit: 1 });
}

test('lists assets as files to upload in place', async () => {
  const { assets } = await listAssets({ has_next_page: false });
  expect(assets).toEqual([
    {
      uri: node.image.uri,
      fileName: 'beach.mp4',
      sizeBytes: 2048,
      kind: 'video',
      isTemporaryCopy: false,
      takenAt: '2023-11-14T22:13:20.000Z',
      durationSec: 24,
    },
  ]);
});

test.each([
  [{ has_next_page: true, end_cursor: '1' }, '1'],
  [{ has_next_page: false }, null],
])('maps %j to the cursor %s', async (pageInfo, expectedCursor) => {
  expect((await listAssets(pageInfo)).nextCursor).toBe(expectedCursor);
});

test('saves a file by its encoded URI', async () => {
  await photoLibrary.saveFile({ path: '/a/b #1.JPG', kind: 'image' });
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///a/b%20%231.JPG', {
    type: 'photo',
  });
});

test('refuses an unknown format without a native call', async () => {
  await expect(
    photoLibrary.saveFile({ path: '/a/b.mts', kind: 'video' }),
  ).rejects.toMatchObject({ code: 'UNSUPPORTED_FORMAT' });
  expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
});

test.each([
  ['(PHPhotosErrorDomain error 3302.)', 'UNSUPPORTED_FORMAT'],
  ['(PHPhotosErrorDomain error 3305.)', 'E_UNABLE_TO_SAVE'],
])('maps the failure %s to %s', async (message, expectedCode) => {
  CameraRoll.saveAsset.mockRejectedValueOnce({
    code: 'E_UNABLE_TO_SAVE',
    message,
  });
  await expect(
    photoLibrary.saveFile({ path: '/a/b.mp4', kind: 'video' }),
  ).rejects.toMatchObject({ code: expectedCode });
});

describe('AVIF on Android', () => {
  function saveAvifOnAndroid(apiLevel) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    return photoLibrary.saveFile({ path: '/a/b.avif', kind: 'image' });
  }

  afterEach(() => jest.restoreAllMocks());

  test('is refused below API level 31', async () => {
    await expect(saveAvifOnAndroid(30)).rejects.toMatchObject({
      code: 'UNSUPPORTED_FORMAT',
    });
  });

  test('is saved from API level 31', async () => {
    await saveAvifOnAndroid(31);
    expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///a/b.avif', {
      type: 'photo',
    });
  });
});

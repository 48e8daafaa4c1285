import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import * as nativePermissions from 'react-native-permissions';
import Share from 'react-native-share';

import { photoLibrary } from './photoLibrary';
import { shareSheet } from './shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { getPhotos: jest.fn(), saveAsset: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

/** `statuses` maps the last segment of a system permission to its status. */
function loadPermissions({ os, apiLevel, statuses }) {
  const getStatuses = async names =>
    Object.fromEntries(
      names.map(name => [name, statuses[name.split('.').at(-1)] ?? 'denied']),
    );
  nativePermissions.checkMultiple.mockImplementation(getStatuses);
  nativePermissions.requestMultiple.mockImplementation(getStatuses);

  let permissions;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => ({ Platform: { Version: apiLevel } }));
    const platformModule = jest.requireActual(`./photoPermissions.${os}`);
    jest.doMock('./photoPermissions', () => platformModule);
    ({ permissions } = jest.requireActual('./permissions'));
  });
  return permissions;
}

beforeEach(() => jest.clearAllMocks());

describe('Android photo permissions', () => {
  const location = { ACCESS_MEDIA_LOCATION: 'granted' };
  const media = { READ_MEDIA_IMAGES: 'granted', READ_MEDIA_VIDEO: 'granted' };
  const selection = { READ_MEDIA_VISUAL_USER_SELECTED: 'granted' };
  const storage = { READ_EXTERNAL_STORAGE: 'granted' };

  test.each([
    ['full access', 34, { ...media, ...selection, ...location }, 'granted'],
    ['selected photos', 34, { ...selection, ...location }, 'limited'],
    ['access without GPS tags', 34, media, 'denied'],
    ['a refusal', 34, {}, 'denied'],
    ['a permanent refusal', 34, { READ_MEDIA_IMAGES: 'blocked' }, 'blocked'],
    ['storage access', 32, { ...storage, ...location }, 'granted'],
    [
      'storage access',
      28,
      { ...storage, ACCESS_MEDIA_LOCATION: 'unavailable' },
      'granted',
    ],
  ])('maps %s on API %i', async (_name, apiLevel, statuses, expectedStatus) => {
    const permissions = loadPermissions({ os: 'android', apiLevel, statuses });
    expect(await permissions.request('readPhotos')).toBe(expectedStatus);
  });

  test.each([
    [28, 'denied'],
    [29, 'granted'],
  ])('saving on API %i starts as %s', async (apiLevel, expectedStatus) => {
    const permissions = loadPermissions({
      os: 'android',
      apiLevel,
      statuses: {},
    });
    expect(await permissions.check('savePhotos')).toBe(expectedStatus);
  });
});

describe('iOS photo permissions', () => {
  test.each([
    ['granted', 'granted'],
    ['limited', 'limited'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('maps %s to %s for saving', async (status, expectedStatus) => {
    const statuses = { PHOTO_LIBRARY: status };
    const permissions = loadPermissions({ os: 'ios', statuses });
    expect(await permissions.request('savePhotos')).toBe(expectedStatus);
  });

  test('needs no permission for the picker', async () => {
    const permissions = loadPermissions({ os: 'ios', statuses: {} });
    expect(await permissions.check('readPhotos')).toBe('granted');
  });
});

describe('notification permission', () => {
  test.each([
    ['check', 'checkNotifications', 'denied'],
    ['request', 'requestNotifications', 'blocked'],
    ['request', 'requestNotifications', 'granted'],
  ])('%s uses %s and returns %s', async (method, nativeMethod, status) => {
    nativePermissions[nativeMethod].mockResolvedValueOnce({ status });
    const permissions = loadPermissions({ os: 'ios', statuses: {} });
    expect(await permissions[method]('notifications')).toBe(status);
  });
});

describe('photo library', () => {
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
    expect(CameraRoll.saveAsset).toHaveBeenCalledWith(
      'file:///a/b%20%231.JPG',
      { type: 'photo' },
    );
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
});

describe('share sheet', () => {
  const link = { url: 'https://photos.test/s/1', message: 'Coast 2023' };

  test('shares a link without failing on cancellation', async () => {
    await shareSheet.shareLink(link);
    expect(Share.open).toHaveBeenCalledWith({ ...link, failOnCancel: false });
  });

  test('shares a file by its URI and type', async () => {
    await shareSheet.shareFile({ path: '/a/b c.avi', mimeType: 'video/avi' });
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({
        url: 'file:///a/b%20c.avi',
        type: 'video/avi',
      }),
    );
  });

  test('rejects when the sheet cannot open', async () => {
    Share.open.mockRejectedValueOnce(new Error('not_available'));
    await expect(shareSheet.shareLink(link)).rejects.toThrow('not_available');
  });
});

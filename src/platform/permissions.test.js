import * as nativePermissions from 'react-native-permissions';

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

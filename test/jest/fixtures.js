export const SERVER = {
  baseUrl: 'https://photos.example.test',
  siteName: 'Family Photos',
  ssoEnabled: false,
  version: '1.0.0',
};

export const USER = {
  id: '00000000-0000-7000-8000-0000000000a1',
  username: 'anna',
  displayName: 'Anna',
  isAdmin: false,
};

export const OTHER_USER = {
  id: '00000000-0000-7000-8000-0000000000b2',
  username: 'ben',
  displayName: 'Ben',
  isAdmin: false,
};

let idCount = 0;

/** Returns UUIDs in ascending order, as the server does. */
function createId() {
  idCount += 1;
  return `00000001-0000-7000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildTokens(overrides) {
  return {
    userId: USER.id,
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    expiresAt: '2100-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildAlbum(overrides) {
  return {
    id: createId(),
    number: 1,
    title: 'Coast 2023',
    placeName: 'Portugal',
    placeLat: null,
    placeLon: null,
    startDate: '2023-08-08',
    endDate: '2023-08-16',
    hasCustomDates: false,
    ownerId: USER.id,
    ownerName: USER.displayName,
    audience: 'everyone',
    memberIds: [],
    coverPhotoIds: [],
    covers: [],
    photoCount: 0,
    updatedAt: '2023-08-17T10:00:00.000Z',
    stops: [],
    legs: [],
    ...overrides,
  };
}

export function buildPhoto({ id = createId(), ...overrides } = {}) {
  return {
    id,
    albumIds: [],
    uploaderId: USER.id,
    uploaderName: USER.displayName,
    kind: 'image',
    takenAt: '2023-08-08T20:41:00+01:00',
    lat: null,
    lon: null,
    placeName: null,
    country: null,
    camera: null,
    people: [],
    width: 4032,
    height: 3024,
    durationSec: null,
    fileName: 'IMG_0001.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 3_100_000,
    isDisplayReady: true,
    thumbHash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    thumbUrl: `/api/v1/photos/${id}/thumbnail`,
    displayUrl: `/api/v1/photos/${id}/display`,
    originalUrl: `/api/v1/photos/${id}/original`,
    ...overrides,
  };
}

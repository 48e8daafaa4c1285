export const MAX_UPLOAD_BYTES = 500_000_000;
export const MAX_JSON_BODY_BYTES = 262_144;

export const DEFAULT_PAGE_SIZE = 200;
export const MAX_PAGE_SIZE = 1000;

export const MAX_USERNAME_LENGTH = 64;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_SITE_NAME_LENGTH = 80;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

export const MAX_ALBUM_TITLE_LENGTH = 120;
export const MAX_PLACE_NAME_LENGTH = 120;
export const MAX_ALBUM_MEMBERS = 100;
export const MAX_COVER_PHOTOS = 4;
export const MAX_JOURNEY_STOPS = 100;
export const MAX_PHOTO_IDS_PER_REQUEST = 1000;

export const MAX_CAMERA_LENGTH = 120;
export const MAX_PERSON_NAME_LENGTH = 80;
export const MAX_PEOPLE_PER_PHOTO = 100;
export const MIN_YEAR = 1800;
export const MAX_YEAR = 2200;

export const MAX_SEARCH_QUERY_LENGTH = 200;
export const MAX_FACET_VALUES = 1000;
export const MAX_SUGGESTED_VALUES = 8;

export const MIN_SHARE_LINK_LIFETIME_MS = 60 * 60 * 1000;
export const MAX_SHARE_LINK_LIFETIME_MS = 366 * 24 * 60 * 60 * 1000;

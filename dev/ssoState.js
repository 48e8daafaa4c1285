/** Starts the OAuth `state` of a sign-in that the browser preview began. */
export const PREVIEW_STATE_PREFIX = 'preview-';

import assert from 'node:assert/strict';
import { createPageClient } from './pageClient.js';

export const SHARE_PASSWORD = 'sardines';

export function getTimeAhead(hourCount) {
  return new Date(Date.now() + hourCount * 60 * 60 * 1000).toISOString();
}

/** Returns the ShareLink, with the `path` of its page below any proxy prefix. */
export async function createTestShareLink(owner, albumId, fields) {
  const response = await owner.post(`/albums/${albumId}/share-links`, {
    password: SHARE_PASSWORD,
    expiresAt: getTimeAhead(24),
    ...fields,
  });
  assert.equal(response.statusCode, 201, response.body);
  const shareLink = response.json();
  return { ...shareLink, path: /\/s\/\w+$/.exec(shareLink.url)[0] };
}

/** Returns a page client that has entered the password of `shareLink`. */
export async function unlockShareLink(app, shareLink) {
  const guest = createPageClient(app);
  const response = await guest.post(shareLink.path, {
    password: SHARE_PASSWORD,
  });
  assert.equal(response.statusCode, 303);
  return guest;
}

import { waitUntilBlocked } from './waitUntilBlocked.js';

/**
 * Returns the response of `sendRequest()`, which verifies the old password of
 * `userId` while another transaction replaces it and has not yet committed.
 */
export async function sendDuringPasswordChange(db, userId, sendRequest) {
  const client = await db.connect();
  await client.query('BEGIN');
  await client.query(
    "UPDATE users SET password_hash = 'another hash' WHERE id = $1",
    [userId],
  );
  const response = sendRequest();
  await waitUntilBlocked(db).finally(async () => {
    await client.query('COMMIT');
    client.release();
  });
  return response;
}

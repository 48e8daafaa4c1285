import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSession } from '../../src/accounts/sessions.js';
import { createUser } from '../../src/accounts/users.js';
import { buildApp } from '../../src/app.js';
import { createBackup } from '../../src/archive/backup/createBackup.js';
import { restoreBackup } from '../../src/archive/backup/restoreBackup.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { verifyDataDirectory } from '../../src/settings/libraryMarker.js';
import { createTree } from '../support/archiveFixtures.js';
import { createEmptyContext } from '../support/backupFixtures.js';
import { createApiClient } from '../support/testServer.js';

const FIRST_RELEASE_SCHEMA_VERSION = '009';

/** Returns the backup's `directory`, and the `user` who has a photo of Zoë in it. */
async function createFirstReleaseBackup() {
  const context = await createEmptyContext({ 'originals/a.jpg': 'content' });
  const { db } = context;
  await migrateDatabase(db, FIRST_RELEASE_SCHEMA_VERSION);
  await verifyDataDirectory(context);
  const user = await createUser(db, { username: 'mum', displayName: 'Mum' });
  await db.query(
    `INSERT INTO photos (id, uploader_id, people, kind, width, height,
       thumb_hash, file_name, mime_type, size_bytes, sha256, original_path)
     VALUES (gen_random_uuid(), $1, '{Zoë}', 'image', 4, 3, '', 'a.jpg',
       'image/jpeg', 7, sha256('content'), 'originals/a.jpg')`,
    [user.id],
  );
  const directory = await createTree();
  await createBackup(context, { directory });
  return { directory, user };
}

test('restores a backup of the first schema as a searchable library', async t => {
  const { directory, user } = await createFirstReleaseBackup();
  const context = await createEmptyContext();

  await restoreBackup(context, { directory });

  const app = buildApp(context);
  t.after(() => app.close());
  const { accessToken } = await createSession(context.db, user.id);
  const response = await createApiClient(app, accessToken).get(
    '/search/facets',
  );
  assert.deepEqual(response.json().people, [{ value: 'Zoë', photoCount: 1 }]);
});

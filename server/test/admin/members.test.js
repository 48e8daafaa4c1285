import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  getMember,
  hasAdministrator,
  setMemberActive,
} from '../../src/admin/members.js';
import { createTestAlbum, insertTestPhoto } from '../support/fixtures.js';
import { signInAsAdministrator } from '../support/pageClient.js';
import { createTestShareLink } from '../support/shareLinks.js';
import { createTestServer } from '../support/testServer.js';

const PASSWORD = 'a long password';

const server = await createTestServer();
const administrator = await signInAsAdministrator(server);
after(() => server.close());

function addMember(fields) {
  return administrator.submit('/admin/members/new', {
    displayName: 'Sofia',
    password: PASSWORD,
    ...fields,
  });
}

function saveProfile({ id, username, displayName }, changes) {
  return administrator.submit(`/admin/members/${id}`, {
    username,
    displayName,
    ...changes,
  });
}

function submitAction(member, action, fields) {
  return administrator.submit(`/admin/members/${member.id}/${action}`, fields);
}

async function getLoginStatus(username) {
  const response = await server.anonymous.post('/auth/login', {
    username,
    password: PASSWORD,
  });
  return response.statusCode;
}

test('adds a member who can sign in to the app', async () => {
  await addMember({ username: ' Sofia ' });

  assert.equal(await getLoginStatus('sofia'), 200);
});

test('reports a taken username for a new member', async () => {
  assert.match(
    (await addMember({ username: 'OWNER' })).body,
    /Another member has this username/,
  );
});

test('reports a short password and keeps the typed name', async () => {
  const { body } = await addMember({
    username: 'leo',
    displayName: 'Leo "Junior"',
    password: 'short',
  });

  assert.match(
    body,
    /value="Leo &quot;Junior&quot;".*Use at least 8 characters/s,
  );
});

test('renames a member', async () => {
  const member = await server.addUser();

  await saveProfile(member, { displayName: 'Grandpa' });

  assert.equal((await member.get('/me')).json().displayName, 'Grandpa');
});

test('reports a taken username on rename', async () => {
  const response = await saveProfile(server.member, { username: 'owner' });

  assert.equal(response.statusCode, 409);
});

test('sets the administrator flag', async t => {
  const member = await server.addUser({ password: PASSWORD });
  t.after(() => saveProfile(member));

  await saveProfile(member, { isAdmin: 'on' });

  assert.equal((await member.get('/me')).json().isAdmin, true);
});

test('refuses the administrator flag for a member with no password', async () => {
  const response = await saveProfile(server.member, { isAdmin: 'on' });

  assert.match(response.body, /Set a password first/);
});

test('resets a password', async () => {
  const member = await server.addUser();

  await submitAction(member, 'password', { password: PASSWORD });

  assert.equal(await getLoginStatus(member.username), 200);
});

test('ends app sessions on a password reset', async () => {
  const member = await server.addUser();

  await submitAction(member, 'password', { password: PASSWORD });

  assert.equal((await member.get('/me')).statusCode, 401);
});

test('refuses the password of a deactivated member', async () => {
  const member = await server.addUser({ password: PASSWORD });

  await submitAction(member, 'deactivate');

  assert.equal(await getLoginStatus(member.username), 401);
});

test('keeps the photos of a deactivated member', async () => {
  const member = await server.addUser();
  const album = await createTestAlbum(member);
  const photoId = await insertTestPhoto(server.db, member, {
    albumId: album.id,
  });

  await submitAction(member, 'deactivate');

  assert.equal((await server.owner.get(`/photos/${photoId}`)).statusCode, 200);
});

test('accepts the password of a reactivated member', async () => {
  const member = await server.addUser({ password: PASSWORD });
  await submitAction(member, 'deactivate');

  await submitAction(member, 'reactivate');

  assert.equal(await getLoginStatus(member.username), 200);
});

test('does not restore app sessions on reactivation', async () => {
  const member = await server.addUser();
  await submitAction(member, 'deactivate');

  await submitAction(member, 'reactivate');

  assert.equal((await member.get('/me')).statusCode, 401);
});

test('does not restore share links on reactivation', async () => {
  const member = await server.addUser();
  const album = await createTestAlbum(member);
  const shareLink = await createTestShareLink(member, album.id);
  await submitAction(member, 'deactivate');

  await submitAction(member, 'reactivate');

  assert.equal((await server.app.inject(shareLink.path)).statusCode, 410);
});

test('refuses to deactivate the last administrator', async () => {
  const response = await submitAction(administrator.user, 'deactivate');

  assert.match(response.body, /This is the last administrator/);
});

test('keeps the flag of the last administrator', async () => {
  await saveProfile(administrator.user);

  assert.equal(
    (await getMember(server.db, administrator.user.id)).isAdmin,
    true,
  );
});

test('keeps one of two administrators who are deactivated concurrently', async t => {
  const { addUser, close, db } = await createTestServer();
  t.after(close);
  const fields = { isAdmin: true, password: PASSWORD };
  const administrators = [await addUser(fields), await addUser(fields)];
  // A slow commit makes the two transactions overlap.
  await db.query(`
    CREATE FUNCTION delay_commit() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_sleep(0.1); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER delay_commit AFTER UPDATE ON users
      INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION delay_commit()`);

  await Promise.allSettled(
    administrators.map(({ id }) => setMemberActive(db, id, false)),
  );

  assert.equal(await hasAdministrator(db), true);
});

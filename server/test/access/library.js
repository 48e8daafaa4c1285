import { createSession } from '../../src/accounts/sessions.js';
import { createToken } from '../../src/accounts/tokens.js';
import { createAdminSession } from '../../src/admin/adminSessions.js';
import { getCsrfToken } from '../../src/admin/sessionCookie.js';
import { recordIdentity } from '../../src/sso/identities.js';
import { createTestAlbum, insertTestPhoto } from '../support/fixtures.js';
import { createJpeg } from '../support/mediaFixtures.js';
import { createTestShareLink, unlockShareLink } from '../support/shareLinks.js';
import { sendFile, uploadPhoto } from '../support/uploadClient.js';

export const PASSWORD = 'a long password';

/** Creates the callers and the resources that the access rules refer to. */
export async function createLibrary(server) {
  const { app, db } = server;
  const addUser = isAdmin => server.addUser({ isAdmin, password: PASSWORD });
  const usersByRole = {
    excluded: await addUser(false),
    member: await addUser(false),
    owner: await addUser(false),
    administrator: await addUser(true),
    deactivated: await addUser(true),
  };
  const { deactivated, member, owner } = usersByRole;

  function createAlbum() {
    return createTestAlbum(owner, {
      audience: 'members',
      memberIds: [member.id],
      placeName: 'Lisbon',
      placeLat: 38.72,
      placeLon: -9.14,
    });
  }

  const album = await createAlbum();
  await owner.patch(`/albums/${album.id}`, {
    memberIds: [member.id, deactivated.id],
  });
  const content = await createJpeg();
  const photo = await uploadPhoto(server, owner, {
    albumId: album.id,
    content,
  });
  const shareLink = await createTestShareLink(owner, album.id);
  const guest = await unlockShareLink(app, shareLink);

  const tileTokensByRole = {};
  for (const [role, user] of Object.entries(usersByRole)) {
    const { tileUrlTemplate } = (await user.get('/me')).json();
    tileTokensByRole[role] = /tiles\/([^/]+)/.exec(tileUrlTemplate)[1];
  }
  // The sessions stay, as after a sign-in that races with the deactivation.
  await db.query('UPDATE users SET is_active = false WHERE id = $1', [
    deactivated.id,
  ]);

  /**
   * Returns every credential that `role` could hold. Each user gets an
   * administration session too, as a former administrator would have.
   */
  async function createCredentials(role) {
    const user = usersByRole[role];
    const session = user && (await createSession(db, user.id));
    const adminToken = user
      ? await createAdminSession(db, user.id)
      : createToken();
    return {
      user,
      refreshToken: session?.refreshToken ?? createToken(),
      tileToken: tileTokensByRole[role] ?? createToken(),
      csrfToken: getCsrfToken(adminToken),
      headers: session && { authorization: `Bearer ${session.accessToken}` },
      cookies: {
        homeroll_admin: adminToken,
        ...(role === 'guest' && guest.cookies),
      },
    };
  }

  return {
    album,
    photo,
    token: shareLink.path.split('/').at(-1),
    otherUser: await server.addUser(),
    revocableLink: await createTestShareLink(owner, album.id),
    createAlbum,
    createCredentials,
    createPhoto: (uploader = owner) =>
      insertTestPhoto(db, uploader, {
        albumId: uploader === owner ? album.id : undefined,
      }),
    createUpload: async () =>
      (await sendFile(app, owner.headers, { content })).split('/').at(-1),
    createIdentity: () =>
      recordIdentity(db, {
        issuer: 'http://127.0.0.1',
        subject: createToken(),
      }),
    uploadSizeBytes: content.length,
  };
}

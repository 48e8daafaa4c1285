import { createUser } from '../../server/src/accounts/users.js';
import { setSiteName } from '../../server/src/settings/queries.js';
import { MEMBERS, SITE_NAME, TEST_PASSWORD } from './members.js';

/** Names the site and creates the members. Returns their ids by username. */
export async function seedMembers({ db }) {
  await setSiteName(db, SITE_NAME);
  const userIds = {};
  for (const member of MEMBERS) {
    const user = await createUser(db, { ...member, password: TEST_PASSWORD });
    userIds[member.username] = user.id;
  }
  return userIds;
}

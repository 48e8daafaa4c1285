import { createUser } from '../accounts/users.js';
import { readPassword } from './readPassword.js';

export default async function runCreateUser({ db }, options) {
  const user = await createUser(db, {
    username: options.username,
    displayName: options.displayName,
    password: await readPassword(),
    isAdmin: options.admin,
  });
  const role = user.isAdmin ? 'administrator' : 'member';
  console.log(`Created ${role} ${user.username}.`);
}

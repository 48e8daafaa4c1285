import { getUserByUsername, setPassword } from '../accounts/users.js';
import { readPassword } from './readPassword.js';

export default async function runResetPassword({ db }, { username }) {
  const user = await getUserByUsername(db, username);
  await setPassword(db, user.id, await readPassword());
  console.log(`Set the password of ${user.username} and ended their sessions.`);
}

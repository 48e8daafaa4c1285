/** The claims of each account at the local OpenID provider. */
export const TEST_IDENTITIES = [
  {
    sub: 'mum',
    name: 'Mum',
    preferred_username: 'mum',
    email: 'mum@family.test',
  },
  {
    sub: 'dad',
    name: 'Dad',
    preferred_username: 'dad',
    email: 'dad@family.test',
  },
  {
    sub: 'cousin',
    name: 'Cousin Léa',
    preferred_username: 'lea',
    email: 'lea@family.test',
  },
];

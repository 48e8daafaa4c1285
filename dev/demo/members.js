export const SITE_NAME = 'Our Photos';

export const TEST_PASSWORD = 'homeroll-demo';

export const MEMBERS = [
  { username: 'mum', displayName: 'Mum', isAdmin: true },
  { username: 'dad', displayName: 'Dad', isAdmin: false },
  { username: 'grandpa', displayName: 'Grandpa', isAdmin: false },
  { username: 'sofia', displayName: 'Sofia', isAdmin: false },
  { username: 'leo', displayName: 'Leo', isAdmin: false },
];

export const CAMERAS_BY_USERNAME = {
  mum: { make: 'Google', model: 'Pixel 7' },
  dad: { make: 'FUJIFILM', model: 'X-T30' },
  grandpa: { make: 'Canon', model: 'Canon EOS 250D' },
  sofia: { make: 'Apple', model: 'iPhone 13' },
  leo: { make: 'samsung', model: 'Galaxy A52' },
};

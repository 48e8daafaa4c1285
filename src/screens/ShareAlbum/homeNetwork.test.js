import { isHomeNetworkUrl } from './homeNetwork';

test.each([
  'http://192.168.1.20:8080',
  'https://100.64.0.7',
  'http://[fd00::1]',
  'https://nas',
  'https://photos.local',
  'https://photos.home.arpa.',
])('%s works only on the home network', url => {
  expect(isHomeNetworkUrl(url)).toBe(true);
});

test.each([
  'https://photos.example.org',
  'https://local.example.org',
  'https://93.184.216.34',
])('%s works from anywhere', url => {
  expect(isHomeNetworkUrl(url)).toBe(false);
});

import fc from 'fast-check';
import { parseServerAddress } from './serverAddress';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function getErrorCode(text) {
  try {
    parseServerAddress(text);
  } catch (error) {
    return error.code;
  }
}

test.each([
  ['photos.example.com', 'https://photos.example.com'],
  ['  HTTPS://Photos.Example.COM/ \n', 'https://photos.example.com'],
  ['photos. example. com', 'https://photos.example.com'],
  ['<https://photos.example.com>.', 'https://photos.example.com'],
  ['\u200ephotos.example.com\u200b', 'https://photos.example.com'],
  ['ｐｈｏｔｏｓ．example.com', 'https://photos.example.com'],
  ['https:/photos.example.com', 'https://photos.example.com'],
  ['https//photos.example.com', 'https://photos.example.com'],
  ['photos.example.com:443', 'https://photos.example.com'],
  ['nas:8443', 'https://nas:8443'],
  ['localhost:8080', 'https://localhost:8080'],
  ['example.com/Family/Photos//', 'https://example.com/Family/Photos'],
  ['example.com/photos/?from=mail#top', 'https://example.com/photos'],
  ['example.com/photos/admin/members', 'https://example.com/photos'],
  ['example.com/api/v1/info', 'https://example.com'],
  ['example.com/s/Zm9vYmFyYmF6cXV4MTIzNDU2', 'https://example.com'],
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['192.168.001.010', 'http://192.168.1.10'],
  ['192.168.1.20:443', 'https://192.168.1.20'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
  ['HTTP://10.0.0.2/', 'http://10.0.0.2'],
  ['172.31.0.1', 'http://172.31.0.1'],
  ['127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ['169.254.10.10', 'http://169.254.10.10'],
  ['203.0.113.7', 'https://203.0.113.7'],
  ['[FD00::1]:8080', 'http://[fd00::1]:8080'],
  ['fd00::1', 'http://[fd00::1]'],
  ['::1', 'http://[::1]'],
  ['2001:db8::1', 'https://[2001:db8::1]'],
])('parses %j as %s', (text, expectedBaseUrl) => {
  expect(parseServerAddress(text)).toBe(expectedBaseUrl);
});

test.each([
  ['', 'ADDRESS_EMPTY'],
  [' \n', 'ADDRESS_EMPTY'],
  ['https://', 'ADDRESS_INVALID'],
  ['my photos', 'ADDRESS_INVALID'],
  ['anna@example.com', 'ADDRESS_INVALID'],
  ['ftp://example.com', 'ADDRESS_INVALID'],
  ['example.com:99999', 'ADDRESS_INVALID'],
  ['example..com', 'ADDRESS_INVALID'],
  ['192.168.1', 'ADDRESS_INVALID'],
  ['192.168.1.300', 'ADDRESS_INVALID'],
  ['192,168,1,20', 'ADDRESS_INVALID'],
  ['http://192.168.1.2@example.com', 'ADDRESS_INVALID'],
  ['http://photos.example.com', 'ADDRESS_NOT_HTTPS'],
  ['http://nas.local', 'ADDRESS_NOT_HTTPS'],
  ['http://172.32.0.1', 'ADDRESS_NOT_HTTPS'],
  ['http://100.64.0.1', 'ADDRESS_NOT_HTTPS'],
  ['http://192.168.1.2.example.com', 'ADDRESS_NOT_HTTPS'],
  ['http://example.com/@192.168.1.2', 'ADDRESS_NOT_HTTPS'],
])('rejects %j with %s', (text, expectedCode) => {
  expect(getErrorCode(text)).toBe(expectedCode);
});

test('rejects an address above the length limit', () => {
  expect(getErrorCode(`example.com/${'a'.repeat(3000)}`)).toBe(
    'ADDRESS_INVALID',
  );
});

test('fails only with an address error, whatever the text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom('http://', '.', ':', '/', '[', ']', '@', '10', 'a', '%'),
  );
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      expect(getErrorCode(fragments.join('')) ?? 'ADDRESS_').toMatch(
        /^ADDRESS_/,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('allows HTTP for exactly the private IPv4 ranges', () => {
  const octet = fc.nat(255);
  const firstOctet = fc.oneof(octet, fc.constantFrom(10, 127, 169, 172, 192));
  const secondOctet = fc.oneof(
    octet,
    fc.constantFrom(15, 16, 31, 32, 168, 254),
  );
  fc.assert(
    fc.property(firstOctet, secondOctet, octet, (first, second, last) => {
      const isPrivate =
        first === 10 ||
        first === 127 ||
        (first === 169 && second === 254) ||
        (first === 172 && second >= 16 && second <= 31) ||
        (first === 192 && second === 168);
      expect(getErrorCode(`http://${first}.${second}.0.${last}`)).toBe(
        isPrivate ? undefined : 'ADDRESS_NOT_HTTPS',
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('ignores the case, padding and trailing slash of any host name', () => {
  fc.assert(
    fc.property(fc.domain(), domain => {
      expect(parseServerAddress(` ${domain.toUpperCase()}/ `)).toBe(
        `https://${domain}`,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('parses its own result to the same base URL', () => {
  const host = fc.oneof(
    fc.domain(),
    fc.ipV4(),
    fc.ipV6().map(ip => `[${ip}]`),
  );
  const port = fc.integer({ min: 1, max: 65535 });
  const path = fc.stringMatching(/^(\/[\w-]{1,8}){0,3}$/);
  fc.assert(
    fc.property(fc.tuple(host, fc.constant(':'), port, path), parts => {
      const baseUrl = parseServerAddress(parts.join(''));
      expect(parseServerAddress(baseUrl)).toBe(baseUrl);
    }),
    PROPERTY_OPTIONS,
  );
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseConfig } from '../../src/config.js';

const DATABASE_URL = 'postgresql:///homeroll';

describe('settings', () => {
  test('require DATABASE_URL', () => {
    assert.throws(() => parseConfig({}), /DATABASE_URL is required/);
  });

  for (const password of ['a#b', 'a/b', 'a?b', 'a@b/c']) {
    test(`say how to encode the database password ${password}`, () => {
      assert.throws(
        () =>
          parseConfig({
            DATABASE_URL: `postgresql://mum:${password}@localhost/homeroll`,
          }),
        /%23 %2F %3F/,
      );
    });
  }

  test('refuse an unexpanded ~ in DATA_DIR', () => {
    assert.throws(
      () => parseConfig({ DATABASE_URL, DATA_DIR: '~/photos' }),
      /DATA_DIR must spell out/,
    );
  });

  test('name an invalid variable', () => {
    assert.throws(
      () => parseConfig({ DATABASE_URL, PORT: 'eighty' }),
      /PORT must be/,
    );
  });

  test('refuse a host name in TRUST_PROXY', () => {
    assert.throws(
      () => parseConfig({ DATABASE_URL, TRUST_PROXY: 'nginx' }),
      /TRUST_PROXY must be/,
    );
  });

  test('treat a blank variable as unset', () => {
    assert.equal(
      parseConfig({ DATABASE_URL, PUBLIC_URL: ' ' }).publicUrl,
      null,
    );
  });

  test('keep the path prefix of PUBLIC_URL without its trailing slash', () => {
    const PUBLIC_URL = 'HTTPS://Example.org/photos/';
    assert.equal(
      parseConfig({ DATABASE_URL, PUBLIC_URL }).publicUrl,
      'https://example.org/photos',
    );
  });
});

import { ERROR_STATUS_BY_CODE } from '@homeroll/common/errorCodes';
import { getErrorAdvice, getErrorMessage } from '@/utils/errors';
import { listEntries, PLURAL_SUFFIX } from '../../test/jest/translations';
import { createI18n, resources } from './index';

function listVariables(text) {
  return text.match(/(?<={{)\w+/g) ?? [];
}

const allEntries = Object.values(resources).flatMap(tree => listEntries(tree));

describe.each(Object.keys(resources))('language %s', language => {
  const texts = new Map(listEntries(resources[language]));

  test('has every key of any language, in each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = allEntries.flatMap(([key]) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(form => key.replace(PLURAL_SUFFIX, `_${form}`))
        : key,
    );

    const missingKeys = expectedKeys.filter(key => !texts.get(key));

    expect([...new Set(missingKeys)]).toEqual([]);
  });

  test('has every variable of the English text', () => {
    const missingVariables = listEntries(resources.en).flatMap(([key, text]) =>
      listVariables(text)
        // A singular form may spell out or omit its count.
        .filter(name => name !== 'count')
        .filter(name => !listVariables(texts.get(key) ?? text).includes(name))
        .map(name => `${key}: ${name}`),
    );

    expect(missingVariables).toEqual([]);
  });
});

test('French punctuation cannot wrap away from its word', () => {
  const breakableEntries = listEntries(resources.fr).filter(([, text]) =>
    /« | [?!:;»]/.test(text),
  );

  expect(breakableEntries).toEqual([]);
});

describe('createI18n', () => {
  test('selects the first supported language and keeps its region', () => {
    const i18n = createI18n(['de-DE', 'fr-CA', 'en-US']);

    expect([i18n.language, i18n.resolvedLanguage]).toEqual(['fr-CA', 'fr']);
  });

  test('falls back to English', () => {
    expect(createI18n(['de-DE']).language).toBe('en');
  });

  test('inserts user text unchanged', () => {
    const albumTitle = '<b>Tom & Léa</b> {{count}} $t(errors:messages.UNKNOWN)';

    expect(
      createI18n(['en']).t('notifications:newPhotos', { count: 2, albumTitle }),
    ).toBe(`2 new photos in ${albumTitle}`);
  });
});

describe('error text', () => {
  const { t } = createI18n(['en']);

  test('exists for every server error code', () => {
    expect(Object.keys(resources.en.errors.messages)).toEqual(
      expect.arrayContaining(Object.keys(ERROR_STATUS_BY_CODE)),
    );
  });

  test('is selected by the error code', () => {
    expect(getErrorMessage(t, { code: 'FILE_TOO_LARGE' })).toBe('Too large');
  });

  test('hides the technical message of an unknown error', () => {
    expect(getErrorMessage(t, new TypeError('album is undefined'))).toBe(
      'Something went wrong. Try again.',
    );
  });

  test.each(['UNREACHABLE', 'NOT_A_PHOTO_LIBRARY', 'CERTIFICATE_NOT_TRUSTED'])(
    'includes advice for %s',
    code => {
      expect(getErrorAdvice(t, { code })).toBe(
        resources.en.errors.advice[code],
      );
    },
  );

  test('includes no advice for other codes', () => {
    expect(getErrorAdvice(t, { code: 'FORBIDDEN' })).toBeUndefined();
  });
});

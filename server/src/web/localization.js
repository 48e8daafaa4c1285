import i18next from 'i18next';
import Negotiator from 'negotiator';
import { createRequire } from 'node:module';

export const LANGUAGES = ['en', 'fr', 'ru'];

// Intl reads a bare "en" as American; most other regions put the day first.
const DEFAULT_LOCALE = 'en-GB';

const require = createRequire(import.meta.url);

const i18n = i18next.createInstance();
i18n.init({
  initAsync: false,
  // The templates escape every value.
  interpolation: { escapeValue: false },
  resources: Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      { translation: require(`./translations/${language}.json`) },
    ]),
  ),
});

/** Returns the browser's first language that has translations, with its region. */
function negotiateLocale(request) {
  for (const tag of new Negotiator(request).languages()) {
    const [language, region = ''] = tag.toLowerCase().split('-');
    if (LANGUAGES.includes(language) && /^[a-z]{2}$/.test(region)) {
      return `${language}-${region.toUpperCase()}`;
    }
    if (LANGUAGES.includes(language)) {
      return language === 'en' ? DEFAULT_LOCALE : language;
    }
  }
  return DEFAULT_LOCALE;
}

/** Returns `{ language, t }` for `request`; `language` is a tag such as fr-CA. */
export function getLocalization(request) {
  const language = negotiateLocale(request);
  return { language, t: i18n.getFixedT(language) };
}

/** Returns the `language`, `title` and `description` of the error page `key`. */
export function getErrorTexts(request, key) {
  const { language, t } = getLocalization(request);
  return {
    language,
    title: t(`errors.${key}.title`),
    description: t(`errors.${key}.description`),
  };
}

import { createInstance } from 'i18next';
import { en } from './en';
import { fr } from './fr';
import { ru } from './ru';

export const resources = { en, fr, ru };

const FALLBACK_LANGUAGE = 'en';

/** Returns the first supported tag with its region, which selects date formats. */
export function selectLanguage(languageTags) {
  return (
    languageTags.find(tag => tag.split('-')[0] in resources) ??
    FALLBACK_LANGUAGE
  );
}

export function createI18n(languageTags) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: selectLanguage(languageTags),
    fallbackLng: FALLBACK_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

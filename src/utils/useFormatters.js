import { useTranslation } from 'react-i18next';
import { createDateFormatters } from './dateFormatters';
import { createNumberFormatters } from './numberFormatters';

const formattersByLanguage = new Map();

function createFormatters(i18n) {
  // Intl reads a bare "en" as American; most other regions put the day first.
  const locale = i18n.language === 'en' ? 'en-GB' : i18n.language;

  return {
    ...createDateFormatters(locale),
    ...createNumberFormatters(locale, i18n.getFixedT(i18n.language, 'common')),
  };
}

/** Returns the date and number formatters of the app's current language. */
export function useFormatters() {
  const { i18n } = useTranslation('common');

  if (!formattersByLanguage.has(i18n.language)) {
    formattersByLanguage.set(i18n.language, createFormatters(i18n));
  }
  return formattersByLanguage.get(i18n.language);
}

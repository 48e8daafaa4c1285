import { getLocales } from 'react-native-localize';

export const localization = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
};
